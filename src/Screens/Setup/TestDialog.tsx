import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { AppIcon } from "../../Components/AppIcon";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText, SectionTitle } from "../../Components/Typography";
import type { AccessMode } from "../../Model/Access/accessSettings";
import { TEST_STEPS, type TestStep } from "../../Model/Access/testConnection";
import { describeError } from "../../Model/errors";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { useServices } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";
import { getAdvice } from "./getAdvice";

const CONNECT_LABELS: Record<AccessMode, string> = {
  direct: "Open internal storage",
  folderGrant: "Open the chosen folder",
  ftp: "Log in to the file manager",
};
const STEP_LABELS = {
  find: `Find the ${HOST_APP_NAME} folder`,
  write: "Write a test file",
  rename: "Rename and remove it",
};

interface TestDialogProps {
  mode: AccessMode;
  currentStep: TestStep;
  /** Null while the test runs. */
  error: Error | null;
  onClose(): void;
}

function StepList({ mode, currentStep, error }: Omit<TestDialogProps, "onClose">): ReactElement {
  const { palette, colors } = useAppTheme();
  const renderIcon = (index: number): ReactElement => {
    const currentIndex = TEST_STEPS.indexOf(currentStep);
    if (index < currentIndex) return <AppIcon name="check-circle" color={palette.primary} label="Passed" />;
    if (index > currentIndex) return <AppIcon name="circle-outline" color={palette.fieldOutline} label="Not tested" />;
    if (error) return <AppIcon name="close-circle" color={colors.error} label="Failed" />;
    return <ActivityIndicator size={20} accessibilityLabel="Testing" style={styles.spinner} />;
  };
  return (
    <View style={styles.steps}>
      {TEST_STEPS.map((step, index) => (
        <View key={step} style={styles.row}>
          {renderIcon(index)}
          <Text variant="bodyLarge" style={styles.text}>
            {step === "connect" ? CONNECT_LABELS[mode] : STEP_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The steps of a connection test and, once one has failed, the error and what to try. */
export function TestDialog({ onClose, ...test }: TestDialogProps): ReactElement {
  const { helpUrl, openSystemSettings } = useServices();
  const openUrl = useOpenUrl();
  const { mode, currentStep, error } = test;
  if (!error) {
    return (
      <AppDialog title="Testing the connection…" actions={[{ label: "Cancel", onPress: onClose }]}>
        <StepList {...test} />
      </AppDialog>
    );
  }
  const actions = [{ label: "Help", onPress: () => openUrl(helpUrl) }];
  if (mode === "direct" && currentStep === "connect") actions.push({ label: "Settings", onPress: openSystemSettings });
  return (
    <AppDialog
      title={describeError(error)}
      actions={actions}
      primaryAction={{ label: "Close", onPress: onClose }}
      onDismiss={onClose}
    >
      <StepList {...test} />
      <View style={styles.adviceList}>
        <SectionTitle>What to try</SectionTitle>
        {getAdvice(mode, currentStep, error).map((advice) => (
          <View key={advice} style={styles.advice}>
            <SecondaryText aria-hidden>•</SecondaryText>
            <SecondaryText style={styles.text}>{advice}</SecondaryText>
          </View>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  spinner: { margin: 2 },
  text: { flex: 1 },
  adviceList: { gap: 4 },
  advice: { flexDirection: "row", gap: 8 },
});
