import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon, type IconName } from "./AppIcon";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, useAppTheme } from "./theme";

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A 32 dp chip inside a 48 dp touch target. */
export function FilterChip({ label, isSelected, onPress, icon, accessibilityLabel }: FilterChipProps): ReactElement {
  const { palette } = useAppTheme();
  const color = isSelected ? palette.onPrimaryContainer : palette.text;
  const chipColors = isSelected
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primaryContainer }
    : { borderColor: palette.divider };
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, chipColors]}>
        {icon && <AppIcon name={icon} size={18} color={color} />}
        <Text variant="bodyMedium" numberOfLines={1} style={[{ color }, isSelected && styles.selectedLabel]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: 8,
    borderWidth: 1,
  },
  selectedLabel: { fontFamily: FONT_FAMILIES.medium },
});
