import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { CARD_RADIUS, useAppTheme } from "./theme";

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  /** The picture above the label. */
  children: ReactNode;
}

/** One choice of a radio group. The tiles of a row share its width. */
export function OptionTile({ label, isSelected, onSelect, children }: OptionTileProps): ReactElement {
  const { palette } = useAppTheme();
  const colors = isSelected
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.cardOutline };
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.tile, colors]}
    >
      <View style={styles.content}>
        {children}
        <Text variant="labelMedium" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: CARD_RADIUS, borderWidth: 2 },
  content: { alignItems: "center", gap: 4, paddingVertical: 6 },
});
