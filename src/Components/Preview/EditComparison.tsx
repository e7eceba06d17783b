import type { ReactElement } from "react";
import type { ConfirmBodyProps } from "../../State/OperationRequest";
import { ItemStrip } from "../Operation/ItemList";

export function EditComparison({ plan }: ConfirmBodyProps): ReactElement {
  return <ItemStrip items={plan.items} />;
}
