import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function SettingsScreen(): ReactElement {
  return <Page title="Settings">{null}</Page>;
}
