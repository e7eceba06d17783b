import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon, type IconName } from "../../Components/AppIcon";
import { getTagColor, MIN_TOUCH_SIZE, useAppTheme } from "../../Components/theme";
import type { TagChoice, TagCoverage } from "../../Model/Organize/tagChoices";

const ICONS: Record<TagCoverage, IconName> = { all: "check", some: "circle-half-full", none: "plus" };
const CHECKED_STATES = { all: true, some: "mixed", none: false } as const;

interface TagChipProps {
  choice: TagChoice;
  coverage: TagCoverage;
  selectedCount: number;
  onPress(): void;
}

/** A three-state checkbox in the tag's colour: filled for all watches, outlined for some, and grey for none. */
export function TagChip({ choice, coverage, selectedCount, onPress }: TagChipProps): ReactElement {
  const theme = useAppTheme();
  const { palette } = theme;
  const tagColor = getTagColor(theme, choice.tag);
  const isRemoved = coverage === "none" && choice.initialCoverage !== "none";
  const { color, ...chipColors } = {
    all: { color: palette.onTag, borderColor: tagColor, backgroundColor: tagColor },
    some: { color: tagColor, borderColor: tagColor },
    none: { color: palette.secondaryText, borderColor: palette.divider },
  }[coverage];
  const watchCount = { all: selectedCount, some: choice.watchCount, none: 0 }[coverage];
  // The count stays through every state, so that the chips do not reflow between two taps.
  const share = choice.initialCoverage === "some" ? `${watchCount} of ${selectedCount}` : undefined;
  return (
    <Pressable
      role="checkbox"
      aria-label={choice.tag}
      aria-checked={CHECKED_STATES[coverage]}
      accessibilityHint={share && `On ${share} watches`}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, chipColors]}>
        <AppIcon name={isRemoved ? "close" : ICONS[coverage]} size={16} color={color} />
        <Text variant="labelLarge" numberOfLines={1} style={[styles.label, { color }, isRemoved && styles.removed]}>
          {choice.tag}
        </Text>
        {share && (
          <Text variant="bodySmall" style={{ color }}>
            {share}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: 18,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  removed: { textDecorationLine: "line-through" },
});
