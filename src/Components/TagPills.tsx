import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { getTagColor, useAppTheme } from "./theme";
import { SecondaryText } from "./Typography";

interface TagPillsProps {
  tags: string[];
  /** Keeps the pills on one line of about this many characters, and counts the rest as "+3". Otherwise they wrap. */
  maxLineLength?: number;
}

/** A pill's padding and gap take as much room as this many characters. */
const PILL_OVERHEAD = 3;

/** The leading tags that fit, and at least one. */
function takeFittingTags(tags: string[], maxLineLength: number): string[] {
  let lineLength = 0;
  return tags.filter((tag, index) => {
    lineLength += tag.length + PILL_OVERHEAD;
    return index === 0 || lineLength <= maxLineLength;
  });
}

export function TagPills({ tags, maxLineLength = Infinity }: TagPillsProps): ReactElement | null {
  const theme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  if (tags.length === 0) return null;
  const shownTags = takeFittingTags(tags, maxLineLength / fontScale);
  return (
    <View style={[styles.row, maxLineLength === Infinity && styles.wrapping]}>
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
