import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon, type IconName } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { PAID_FEATURES, type PaidFeature } from "../../Model/paidFeatures";

const FEATURE_ICONS: Record<PaidFeature, IconName> = {
  unusedImages: "image-off-outline",
  duplicates: "content-duplicate",
  backups: "archive-arrow-down-outline",
  photoWatch: "image-plus-outline",
  popularPosts: "fire",
};

interface PaidFeatureListProps {
  /** Comes first, highlighted. */
  requestedFeature: PaidFeature | undefined;
  isOwned: boolean;
}

export function PaidFeatureList({ requestedFeature, isOwned }: PaidFeatureListProps): ReactElement {
  const { palette } = useAppTheme();
  const otherFeatures = (Object.keys(PAID_FEATURES) as PaidFeature[]).filter((key) => key !== requestedFeature);
  return (
    <Card style={styles.list}>
      {(requestedFeature ? [requestedFeature, ...otherFeatures] : otherFeatures).map((feature) => (
        <View
          key={feature}
          accessible
          role="listitem"
          aria-selected={feature === requestedFeature}
          style={[styles.row, feature === requestedFeature && { backgroundColor: palette.primaryContainer }]}
        >
          <AppIcon name={FEATURE_ICONS[feature]} size={28} color={palette.primary} />
          <View style={styles.text}>
            <Text variant="titleMedium">{PAID_FEATURES[feature].title}</Text>
            <SecondaryText>{PAID_FEATURES[feature].description}</SecondaryText>
          </View>
          {isOwned && <AppIcon name="check" color={palette.primary} label="Unlocked" />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 16, padding: 12, borderRadius: 8 },
  text: { flex: 1 },
});
