import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppButton, type ButtonAction } from "../AppButton";
import type { HeaderAction } from "../AppHeader";
import { AppIcon } from "../AppIcon";
import { CARD_RADIUS, useAppTheme } from "../theme";

export const ACTION_BAR_HEIGHT = 72;

interface SelectionBarProps {
  actions: HeaderAction[];
  primaryAction: ButtonAction;
}

/** The actions for a selection, at the bottom of the screen. */
export function SelectionBar({ actions, primaryAction }: SelectionBarProps): ReactElement {
  const { palette, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="toolbar"
      style={[
        styles.bar,
        { backgroundColor: palette.header, borderColor: palette.cardOutline, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress, isDisabled }) => {
          const color = isDisabled ? colors.onSurfaceDisabled : palette.text;
          return (
            <TouchableRipple
              key={label}
              borderless
              role="button"
              aria-label={label}
              disabled={isDisabled}
              onPress={onPress}
              style={styles.action}
            >
              <>
                <AppIcon name={icon} color={color} />
                <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
                  {label}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
      <AppButton {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 8, paddingRight: 16, borderTopWidth: 1 },
  actions: { flex: 1, flexDirection: "row", alignItems: "center", minHeight: ACTION_BAR_HEIGHT },
  action: { flex: 1, maxWidth: 76, alignItems: "center", gap: 2, paddingVertical: 8, borderRadius: CARD_RADIUS },
});
