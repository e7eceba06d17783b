import type { ReactElement } from "react";
import { formatResult } from "../../Model/Operations/formatResult";
import { useOperation } from "../../State/storeHooks";
import { AppDialog } from "../AppDialog";
import { SecondaryText } from "../Typography";
import { ConfirmDialog } from "./ConfirmDialog";
import { ItemList } from "./ItemList";
import { ProgressDialog } from "./ProgressDialog";

/** The dialog for the current phase of an operation. Every tool shares these. */
export function OperationDialogs(): ReactElement | null {
  const phase = useOperation((state) => state.phase);
  const start = useOperation((state) => state.start);
  const close = useOperation((state) => state.cancel);
  const closeAction = { label: "Close", onPress: close };
  switch (phase.name) {
    case "idle":
      return null;
    case "planning":
      return <ProgressDialog key="planning" title="Checking…" />;
    case "confirming":
      return (
        phase.request.confirmation && <ConfirmDialog plan={phase.plan} confirmation={phase.request.confirmation} />
      );
    case "running":
      return <ProgressDialog key="running" title={phase.label} />;
    case "refused":
      return (
        <AppDialog
          title="That didn't work"
          actions={[closeAction]}
          primaryAction={{ label: "Retry", onPress: () => start(phase.request) }}
          onDismiss={close}
        >
          <SecondaryText variant="bodyLarge">{phase.message}</SecondaryText>
        </AppDialog>
      );
    case "showingDetails": {
      const { result, actions } = phase;
      return (
        <AppDialog title={formatResult(result)} actions={[...actions, closeAction]} onDismiss={close}>
          <ItemList
            heading={`${result.skipped.length} skipped`}
            items={result.skipped}
            getDetail={(item) => item.cause}
          />
          <ItemList heading="Good to know" items={result.notes} getDetail={(item) => item.note} />
        </AppDialog>
      );
    }
  }
}
