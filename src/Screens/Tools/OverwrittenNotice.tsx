import type { ReactElement } from "react";
import { Notice } from "../../Components/Notice";
import { useHasHostAccess, useOperation } from "../../State/storeHooks";
import { createReapplyRequest } from "./editRequests";

export function OverwrittenNotice({ watchId }: { watchId: string }): ReactElement {
  const start = useOperation((state) => state.start);
  const isDisabled = !useHasHostAccess();
  const action = { label: "Apply again", isDisabled, onPress: () => start(createReapplyRequest([watchId])) };
  return <Notice icon="backup-restore" text="The host app overwrote your edit" action={action} />;
}
