import type { ReactElement } from "react";

export function PopularTab(): ReactElement | null {
  return null;
}
