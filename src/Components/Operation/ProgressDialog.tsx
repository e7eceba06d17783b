import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useOperation } from "../../State/storeHooks";
import { AppDialog } from "../AppDialog";
import { ProgressMeter } from "../ProgressMeter";

/** Work that ends sooner than this shows no dialog, which would only flash. */
const APPEARANCE_DELAY_MS = 200;

export function ProgressDialog({ title }: { title: string }): ReactElement {
  const { progress, isCancelling, cancel } = useOperation((state) => state);
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    // An invisible view takes the touches until the dialog appears.
    return (
      <Portal>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </Portal>
    );
  }
  const countText = progress ? `${progress.completedCount} of ${progress.totalCount}` : "Starting…";
  return (
    <AppDialog title={title} actions={[{ label: "Cancel", onPress: cancel, isDisabled: isCancelling }]}>
      <ProgressMeter
        fraction={progress && progress.completedCount / progress.totalCount}
        caption={isCancelling ? "Finishing the current watch…" : countText}
      />
    </AppDialog>
  );
}
