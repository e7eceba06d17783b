import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function BackupBrowserScreen(): ReactElement {
  return <Page title="Backup">{null}</Page>;
}
