import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function WatchDetailScreen(): ReactElement {
  return <Page title="Watch">{null}</Page>;
}
