import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "./AppIcon";
import { MIN_TOUCH_SIZE, useAppTheme } from "./theme";

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

interface AppHeaderProps {
  title: string;
  leadingAction?: HeaderAction;
  actions?: HeaderAction[];
  /** Wears the selection colours. */
  isSelecting?: boolean;
  /** Text buttons, after the icon actions. */
  children?: ReactNode;
}

export function AppHeader({ title, leadingAction, actions = [], isSelecting, children }: AppHeaderProps): ReactElement {
  const { palette, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const color = isSelecting ? palette.onSelectionHeader : palette.text;
  const renderAction = ({ icon, label, onPress, isDisabled }: HeaderAction): ReactElement => (
    <IconButton
      key={label}
      icon={icon}
      iconColor={color}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    />
  );
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: isSelecting ? palette.selectionHeader : palette.header }}>
      {isFocused && <StatusBar style={dark || isSelecting ? "light" : "dark"} />}
      <View style={styles.row}>
        {leadingAction && renderAction(leadingAction)}
        <Text
          variant="titleLarge"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={[styles.title, { color, marginLeft: leadingAction ? 4 : 12 }]}
        >
          {title}
        </Text>
        {actions.map(renderAction)}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", height: 60, paddingHorizontal: 4 },
  title: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
});
