import type { ReactElement } from "react";
import { WatchThumbnail } from "../../Components/WatchPicture";
import { getLatestTime } from "../../Model/Cleanup/findDuplicates";
import type { DuplicatesPlan } from "../../Model/Cleanup/planDuplicates";
import { getDisplayName, type WatchFace } from "../../Model/Collection/WatchFace";
import { formatDay } from "../../Model/formatText";
import type { ConfirmBodyProps } from "../../State/OperationRequest";
import { ReviewList } from "./ReviewList";
import { KeptRow, REVIEW_PICTURE_SIZE, ReviewRow } from "./ReviewRow";

interface DuplicateRow {
  face: WatchFace;
  isKept: boolean;
}

/** Each kept face, followed by those of its copies that the plan holds. */
function listRows({ groups, items }: DuplicatesPlan): DuplicateRow[] {
  const itemIds = new Set(items.map((item) => item.id));
  return groups.flatMap(({ kept, copies }) => {
    const copyRows = copies.filter(({ face }) => itemIds.has(face.id)).map(({ face }) => ({ face, isKept: false }));
    return copyRows.length > 0 ? [{ face: kept.face, isKept: true }, ...copyRows] : [];
  });
}

export function DuplicatesReview({ plan, excludedIds, toggleItem }: ConfirmBodyProps<DuplicatesPlan>): ReactElement {
  const rows = listRows(plan);
  const groupCount = rows.filter((row) => row.isKept).length;
  function renderRow(row: DuplicateRow): ReactElement {
    const { face, isKept } = row;
    const content = {
      picture: <WatchThumbnail face={face} size={REVIEW_PICTURE_SIZE} />,
      title: getDisplayName(face),
      detail: [formatDay(getLatestTime(face)), ...face.tags].join(" · "),
    };
    if (isKept) return <KeptRow {...content} hasDivider={row !== rows[0]} />;
    return <ReviewRow {...content} isIncluded={!excludedIds.has(face.id)} onToggle={() => toggleItem(face.id)} />;
  }
  return (
    <ReviewList
      figure={String(groupCount)}
      caption={`${groupCount === 1 ? "watch is" : "watches are"} installed more than once`}
      rows={rows}
      getKey={(row) => row.face.id}
      renderRow={renderRow}
    />
  );
}
