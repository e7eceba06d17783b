import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function AboutScreen(): ReactElement {
  return <Page title="About">{null}</Page>;
}
