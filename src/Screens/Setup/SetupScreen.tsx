import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function SetupScreen(): ReactElement {
  return <Page title="Setup">{null}</Page>;
}
