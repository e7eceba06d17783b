import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { CARD_RADIUS, useAppTheme } from "./theme";

interface CardProps {
  children: ReactNode;
  /** Lays out the content. */
  style?: StyleProp<ViewStyle>;
  /** Places the card in its parent. */
  containerStyle?: StyleProp<ViewStyle>;
  onPress?(): void;
  onLongPress?(): void;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A flat card. With `onPress` it is one control. */
export function Card({ children, style, containerStyle, isSelected, isDisabled, ...control }: CardProps): ReactElement {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.card, borderColor: isSelected ? palette.primary : palette.cardOutline };
  if (!control.onPress) return <View style={[styles.card, colors, containerStyle, style]}>{children}</View>;
  return (
    <TouchableRipple
      {...control}
      borderless
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.card, colors, containerStyle]}
    >
      <View style={style}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 2, overflow: "hidden" },
});
