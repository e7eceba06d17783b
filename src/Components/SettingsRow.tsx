import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch, Text, TouchableRipple } from "react-native-paper";
import { AppIcon, type IconName } from "./AppIcon";
import { Card } from "./Card";
import { useAppTheme } from "./theme";
import { SecondaryText, SectionTitle } from "./Typography";

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}

interface SettingsRowProps {
  icon: IconName;
  title: string;
  description: string;
  /** Without it the row is read-only. */
  onPress?(): void;
  /** The row leaves the app. */
  isLink?: boolean;
  /** When defined, the row is a switch. */
  isChecked?: boolean;
}

export function SettingsRow({ icon, title, description, onPress, isLink, isChecked }: SettingsRowProps): ReactElement {
  const { palette } = useAppTheme();
  const isSwitch = isChecked !== undefined;
  const content = (
    <View style={styles.row}>
      <AppIcon name={icon} color={palette.primary} />
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        <SecondaryText selectable={!onPress}>{description}</SecondaryText>
      </View>
      {isSwitch && (
        <View aria-hidden pointerEvents="none">
          <Switch value={isChecked} />
        </View>
      )}
      {onPress && !isSwitch && <AppIcon name={isLink ? "open-in-new" : "chevron-right"} size={20} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role={isSwitch ? "switch" : "button"}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={onPress}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  sectionTitle: { paddingHorizontal: 4, paddingTop: 4 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
