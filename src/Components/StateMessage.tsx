import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { AppButton, type ButtonAction } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { SecondaryText } from "./Typography";
import { useAppTheme } from "./theme";

interface StateMessageProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** An empty, error or no-access state: an icon, one sentence and the next action. */
export function StateMessage({ icon, title, description, action, secondaryAction }: StateMessageProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: palette.primaryContainer }]}>
        <AppIcon name={icon} size={44} color={palette.primary} />
      </View>
      <Text variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      {description && (
        <SecondaryText variant="bodyLarge" style={styles.description}>
          {description}
        </SecondaryText>
      )}
      {action && <AppButton {...action} style={styles.action} />}
      {secondaryAction && <AppButton mode="text" {...secondaryAction} />}
    </View>
  );
}

export function LoadingMessage({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size={40} accessibilityLabel={text} />
      <SecondaryText variant="bodyLarge" style={styles.action}>
        {text}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 32, paddingBottom: 96 },
  iconCircle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 12,
  },
  title: { textAlign: "center", fontSize: 20 },
  description: { textAlign: "center", maxWidth: 320 },
  action: { marginTop: 16 },
});
