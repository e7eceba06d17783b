import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { getTagColor, useAppTheme } from "./theme";
import { SecondaryText } from "./Typography";

interface TagPillsProps {
  tags: string[];
  /** Keeps the pills on one line, and counts the rest as "+3". Without it, all pills show and wrap. */
  maxCount?: number;
}

export function TagPills({ tags, maxCount }: TagPillsProps): ReactElement | null {
  const theme = useAppTheme();
  if (tags.length === 0) return null;
  const shownTags = tags.slice(0, maxCount);
  return (
    <View style={[styles.row, maxCount === undefined && styles.wrapping]}>
      {shownTags.map((tag) => (
        <Text
          key={tag}
          variant="labelMedium"
          numberOfLines={1}
          style={[styles.pill, { backgroundColor: getTagColor(theme, tag), color: theme.palette.onTag }]}
        >
          {tag}
        </Text>
      ))}
      {tags.length > shownTags.length && (
        <SecondaryText variant="labelMedium">+{tags.length - shownTags.length}</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  wrapping: { flexWrap: "wrap", gap: 6 },
  pill: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 12, overflow: "hidden" },
});
