import { useState, type ReactElement } from "react";
import { AppButton } from "./AppButton";

/** The first items of a long list, and the button that shows more, which is null once all show. */
export function usePagedItems<Item>(
  items: Item[],
  firstPageSize: number,
  pageSize: number,
): { shownItems: Item[]; moreButton: ReactElement | null } {
  const [shownCount, setShownCount] = useState(firstPageSize);
  const nextCount = Math.min(items.length - shownCount, pageSize);
  const showMore = (): void => setShownCount(shownCount + pageSize);
  return {
    shownItems: items.slice(0, shownCount),
    moreButton: nextCount > 0 ? <AppButton mode="text" label={`Show ${nextCount} more`} onPress={showMore} /> : null,
  };
}
