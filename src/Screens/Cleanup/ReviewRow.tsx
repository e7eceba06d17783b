import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { AppIcon } from "../../Components/AppIcon";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";

export const REVIEW_PICTURE_SIZE = 48;
const ROW_HEIGHT = 60;

/** All rows are equally high, so that the list knows its height before it renders. */
export function useRowHeight(): number {
  return ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
}

interface RowProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

function RowContent({ picture, title, detail, children }: RowProps & { children: ReactNode }): ReactElement {
  const height = useRowHeight();
  return (
    <View style={[styles.row, { height }]}>
      {picture}
      <View style={styles.texts}>
        <Text variant="bodyLarge" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <SecondaryText variant="bodySmall" numberOfLines={1} style={styles.detail}>
          {detail}
        </SecondaryText>
      </View>
      {children}
    </View>
  );
}

/** An item of the plan. Unticking it leaves it out. */
export function ReviewRow({
  isIncluded,
  onToggle,
  ...row
}: RowProps & { isIncluded: boolean; onToggle(): void }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      role="checkbox"
      aria-label={`${row.title}, ${row.detail}`}
      aria-checked={isIncluded}
      onPress={onToggle}
    >
      <RowContent {...row}>
        <AppIcon
          name={isIncluded ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isIncluded ? palette.primary : palette.secondaryText}
        />
      </RowContent>
    </TouchableRipple>
  );
}

/** The copy that stays. It starts its group, and is not a control. */
export function KeptRow({ hasDivider, ...row }: RowProps & { hasDivider: boolean }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View accessible aria-label={`${row.title}, ${row.detail}, kept`}>
      <RowContent {...row}>
        <Text
          variant="labelMedium"
          style={[styles.badge, { backgroundColor: palette.primaryContainer, color: palette.onPrimaryContainer }]}
        >
          Kept
        </Text>
      </RowContent>
      {hasDivider && <View style={[styles.divider, { backgroundColor: palette.dialog }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 8, paddingRight: 12 },
  texts: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20 },
  detail: { fontSize: 13 },
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12, overflow: "hidden" },
  divider: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
});
