import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon, type IconName } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { getRecommendedMode, isRestrictedSystem, type AccessMode } from "../../Model/Access/accessSettings";
import { ACCESS_MODE_NAMES } from "../../Model/Access/describeAccess";
import { useServices } from "../../State/storeHooks";

const MODES: { mode: AccessMode; icon: IconName; description: string }[] = [
  { mode: "direct", icon: "folder-outline", description: "Only on Android 10 and older" },
  { mode: "folderGrant", icon: "folder-key-outline", description: "Pick the folder once, if Android allows" },
  { mode: "ftp", icon: "folder-network-outline", description: "Through a file manager on this phone" },
];

interface ModeCardsProps {
  selectedMode: AccessMode;
  onSelect(mode: AccessMode): void;
}

export function ModeCards({ selectedMode, onSelect }: ModeCardsProps): ReactElement {
  const { palette } = useAppTheme();
  const { androidApiLevel } = useServices().hostAccess;
  const recommendedMode = getRecommendedMode(androidApiLevel);
  const unavailableMode = isRestrictedSystem(androidApiLevel) ? "direct" : null;
  const badgeColors = { color: palette.onPrimaryContainer, backgroundColor: palette.primaryContainer };
  return (
    <View style={styles.cards}>
      {MODES.map(({ mode, icon, description }) => (
        <Card
          key={mode}
          isSelected={mode === selectedMode}
          accessibilityLabel={`${ACCESS_MODE_NAMES[mode]}${mode === recommendedMode ? ", recommended" : ""}`}
          accessibilityHint={description}
          onPress={() => onSelect(mode)}
          isDisabled={mode === unavailableMode}
          style={[styles.card, mode === unavailableMode && styles.unavailable]}
        >
          <AppIcon name={icon} size={28} color={palette.primary} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <Text variant="titleMedium">{ACCESS_MODE_NAMES[mode]}</Text>
              {mode === recommendedMode && (
                <Text variant="labelMedium" style={[styles.badge, badgeColors]}>
                  Recommended
                </Text>
              )}
            </View>
            <SecondaryText>{description}</SecondaryText>
          </View>
          {mode === selectedMode ? (
            <AppIcon name="radiobox-marked" color={palette.primary} />
          ) : (
            <AppIcon name="radiobox-blank" />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  card: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 12, paddingVertical: 10 },
  unavailable: { opacity: 0.6 },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10 },
});
