import type { ReactElement } from "react";
import { Page } from "../../Components/Page";

export function PurchaseScreen(): ReactElement {
  return <Page title="Premium">{null}</Page>;
}
