import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PAID_FEATURES, type PaidFeature } from "../Model/paidFeatures";
import { useEntitlement } from "../State/storeHooks";
import { AppButton } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { Card } from "./Card";
import { Hero } from "./Hero";
import { IconCircle } from "./IconCircle";
import { PremiumBadge } from "./PremiumBadge";
import { useAppTheme } from "./theme";

export interface Benefit {
  icon: IconName;
  text: string;
}

interface PremiumGateProps {
  feature: PaidFeature;
  icon: IconName;
  /** What the user gets, one line each. */
  benefits?: Benefit[];
  children: ReactNode;
}

function LockedState({ feature, icon, benefits = [] }: Omit<PremiumGateProps, "children">): ReactElement {
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const { title, description } = PAID_FEATURES[feature];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Hero
        title={`${title} with Premium`}
        description={`${description}.`}
        picture={
          <View>
            <IconCircle icon={icon} size={96} />
            <PremiumBadge style={[styles.badge, { borderColor: palette.page }]} />
          </View>
        }
      />
      {benefits.length > 0 && (
        <Card style={styles.benefits}>
          {benefits.map((benefit) => (
            <View key={benefit.text} style={styles.benefit}>
              <AppIcon name={benefit.icon} color={palette.primary} />
              <Text variant="bodyMedium" style={styles.benefitText}>
                {benefit.text}
              </Text>
            </View>
          ))}
        </Card>
      )}
      <AppButton
        icon="lock-open-variant-outline"
        label="Unlock Premium"
        onPress={() => navigation.navigate("Purchase", { feature })}
        style={styles.action}
      />
    </ScrollView>
  );
}

/** Mounts `children` only with premium. Otherwise it shows the locked state, which leads to Purchase. */
export function PremiumGate({ children, ...lockedProps }: PremiumGateProps): ReactNode {
  return useEntitlement((state) => state.premium) ? children : <LockedState {...lockedProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24, paddingBottom: 72 },
  badge: { position: "absolute", right: -2, bottom: -2, width: 32, height: 32, borderRadius: 16, borderWidth: 3 },
  benefits: { width: "100%", maxWidth: 400, gap: 16, padding: 16 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 16 },
  benefitText: { flex: 1 },
  action: { marginTop: 16 },
});
