import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function PhotoWatchScreen(): ReactElement {
  return <Page title="Photo watch">{null}</Page>;
}
