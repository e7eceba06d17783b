import type { ReactElement } from "react";
import type { OperationPlan } from "../../Model/Operations/OperationPlan";
import type { Confirmation } from "../../State/OperationRequest";
import { excludeItems } from "../../State/operationStore";
import { useOperation } from "../../State/storeHooks";
import { AppDialog } from "../AppDialog";
import { Notice } from "../Notice";
import { SecondaryText } from "../Typography";
import { ItemList, ItemStrip } from "./ItemList";

interface ConfirmDialogProps {
  plan: OperationPlan;
  confirmation: Confirmation;
}

/** Shows the plan that will run: what applies, and what is skipped and why. */
export function ConfirmDialog({ plan, confirmation }: ConfirmDialogProps): ReactElement {
  const { excludedIds, toggleItem, confirm, cancel } = useOperation((state) => state);
  const { Body, verb, isDestructive } = confirmation;
  const chosenPlan = excludeItems(plan, excludedIds);
  const message = confirmation.getMessage?.(chosenPlan);
  const messageText = message && <SecondaryText>{message}</SecondaryText>;
  const skippedList = (
    <ItemList heading={`${plan.skipped.length} skipped`} items={plan.skipped} getDetail={(item) => item.cause} />
  );

  if (plan.items.length === 0) {
    return (
      <AppDialog title={confirmation.emptyTitle} actions={[{ label: "Close", onPress: cancel }]} onDismiss={cancel}>
        {plan.skipped.length === 0 && messageText}
        {skippedList}
      </AppDialog>
    );
  }
  const itemCount = chosenPlan.items.length;
  return (
    <AppDialog
      title={confirmation.getTitle(chosenPlan)}
      footer={confirmation.changesInstalledWatches && <Notice text="Close this watch in the host app first" />}
      actions={[{ label: "Cancel", onPress: cancel }]}
      primaryAction={{ label: `${verb} ${itemCount}`, onPress: confirm, isDestructive, isDisabled: itemCount === 0 }}
      onDismiss={cancel}
    >
      {Body ? <Body plan={plan} excludedIds={excludedIds} toggleItem={toggleItem} /> : <ItemStrip items={plan.items} />}
      {messageText}
      <ItemList heading="Good to know" items={plan.items.filter((item) => item.note)} getDetail={(item) => item.note} />
      {skippedList}
    </AppDialog>
  );
}
