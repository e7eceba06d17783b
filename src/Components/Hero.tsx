import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "./Typography";

interface HeroProps {
  picture: ReactNode;
  title: string;
  description: string;
}

/** The centred picture, headline and sentence that open a page. */
export function Hero({ picture, title, description }: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      {picture}
      <Text variant="headlineSmall" style={styles.title}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.description}>
        {description}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  title: { textAlign: "center", marginTop: 8 },
  description: { textAlign: "center", maxWidth: 340 },
});
