import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import ActionSheet, { ScrollView, type ActionSheetRef } from "react-native-actions-sheet";
import { Text } from "react-native-paper";
import { AccessNotice } from "../../Components/AccessNotice";
import { AppButton } from "../../Components/AppButton";
import { AppIcon } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { PremiumBadge } from "../../Components/PremiumBadge";
import { DIALOG_RADIUS, PAGE_PADDING, useAppTheme } from "../../Components/theme";
import { SecondaryText, SectionTitle } from "../../Components/Typography";
import { formatWatchCount } from "../../Model/formatText";
import type { ToolGroup } from "./Tool";
import { TOOL_GROUPS } from "./toolTable";
import { useToolActions, type ToolAction } from "./useToolActions";

const MAX_HEIGHT_FRACTION = 0.84;

function ToolTile({ icon, label, isLocked, isDisabled, onPress }: ToolAction): ReactElement {
  const { palette, colors } = useAppTheme();
  return (
    <View style={styles.cell}>
      <Card
        onPress={onPress}
        isDisabled={isDisabled}
        accessibilityLabel={label}
        accessibilityHint={isLocked ? "Needs premium" : undefined}
        containerStyle={styles.tileContainer}
        style={styles.tile}
      >
        <AppIcon name={icon} color={isDisabled ? colors.onSurfaceDisabled : palette.primary} />
        <Text variant="bodyMedium" style={[styles.tileLabel, isDisabled && { color: colors.onSurfaceDisabled }]}>
          {label}
        </Text>
        {isLocked && <PremiumBadge style={styles.badge} />}
      </Card>
    </View>
  );
}

interface ToolsSheetProps {
  watchIds: string[];
  groups?: ToolGroup[];
  /** Offered while nothing is selected. */
  onSelectAll?(): void;
  onClose(): void;
}

/** The sheet is open while it is mounted. */
export function ToolsSheet({ watchIds, groups = TOOL_GROUPS, onSelectAll, onClose }: ToolsSheetProps): ReactElement {
  const { palette } = useAppTheme();
  const { height } = useWindowDimensions();
  const sheet = useRef<ActionSheetRef>(null);
  const getToolAction = useToolActions(watchIds);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  const hasSelection = watchIds.length > 0;
  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      onClose={onClose}
      defaultOverlayOpacity={0.55}
      containerStyle={{ ...styles.sheet, backgroundColor: palette.page, borderColor: palette.divider }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: palette.divider }}
    >
      <ScrollView style={{ maxHeight: height * MAX_HEIGHT_FRACTION }} contentContainerStyle={styles.content}>
        <View role="dialog" aria-label="Tools" style={styles.groups}>
          <View style={styles.heading}>
            <View style={styles.headingTexts}>
              <Text variant="titleLarge" role="heading">
                Tools
              </Text>
              <SecondaryText>
                {hasSelection ? `${formatWatchCount(watchIds.length)} selected` : "Long press a watch to select it"}
              </SecondaryText>
            </View>
            {!hasSelection && onSelectAll && (
              <AppButton mode="contained-tonal" label="Select all" onPress={onSelectAll} />
            )}
          </View>
          <AccessNotice />
          {groups.map(({ title, tools }) => (
            <View key={title}>
              <SectionTitle style={styles.groupTitle}>{title}</SectionTitle>
              <View style={styles.grid}>
                {tools.map(getToolAction).map((action) => (
                  <ToolTile
                    key={action.label}
                    {...action}
                    onPress={() => {
                      onClose();
                      action.onPress();
                    }}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: DIALOG_RADIUS, borderTopRightRadius: DIALOG_RADIUS, borderTopWidth: 1 },
  indicator: { width: 32, height: 4, marginTop: 12 },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 16 },
  groups: { gap: 8 },
  heading: { flexDirection: "row", alignItems: "center", gap: 8, padding: 4 },
  headingTexts: { flex: 1 },
  groupTitle: { marginLeft: 4, marginBottom: 2 },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -3 },
  cell: { width: "33.33%", padding: 3 },
  tileContainer: { flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4, minHeight: 64, paddingVertical: 6 },
  tileLabel: { textAlign: "center", fontSize: 13, lineHeight: 16 },
  badge: { position: "absolute", top: 4, right: 4 },
});
