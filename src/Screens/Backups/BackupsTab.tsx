import type { ReactElement } from "react";

export function BackupsTab(): ReactElement | null {
  return null;
}
