import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { Card } from "../../Components/Card";
import { DialTrio } from "../../Components/DialTrio";
import { Hero } from "../../Components/Hero";
import { Page, PageScrollView } from "../../Components/Page";
import { SecondaryText } from "../../Components/Typography";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { useServices } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";
import { getLicenseUrl, LICENSE_GROUPS } from "./licenses";
import { SettingsRow, SettingsSection } from "./SettingsRow";

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Page title="About">
      <PageScrollView>
        <Hero picture={<DialTrio />} title="Watchroll" description={`Version ${appVersion}`} />
        <Card style={styles.statement}>
          <Text variant="bodyLarge">
            Watchroll is an independent app. It is not endorsed by the maker of {HOST_APP_NAME}.
          </Text>
          <SecondaryText>
            It manages the watch faces of {HOST_APP_NAME}, the host app, and needs {HOST_APP_NAME} with its premium
            upgrade. Each watch face belongs to its designer.
          </SecondaryText>
        </Card>
        <SettingsSection title="Open-source licences">
          {LICENSE_GROUPS.map((group) => (
            <SettingsRow
              key={group.id}
              icon="scale-balance"
              title={group.name}
              description={group.packageNames.join(", ")}
              isLink
              onPress={() => openUrl(getLicenseUrl(group))}
            />
          ))}
        </SettingsSection>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  statement: { gap: 8, padding: 14 },
});
