import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { Card } from "../../Components/Card";
import { DialTrio } from "../../Components/DialTrio";
import { Hero } from "../../Components/Hero";
import { Page, PageScrollView } from "../../Components/Page";
import { SecondaryText } from "../../Components/Typography";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { formatCount } from "../../Model/formatText";
import { useServices } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";
import { getLicenseUrl, LICENSE_GROUPS, type LicenseGroup } from "./licenses";
import { SettingsRow, SettingsSection } from "../../Components/SettingsRow";

function LicenseRow({ group }: { group: LicenseGroup }): ReactElement {
  const openUrl = useOpenUrl();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const description = formatCount(group.packageNames.length, "package");
  return (
    <>
      <SettingsRow icon="scale-balance" title={group.name} description={description} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AppDialog
          title={group.name}
          actions={[{ label: "Read licence", onPress: () => openUrl(getLicenseUrl(group)) }]}
          primaryAction={{ label: "Close", onPress: closeDialog }}
          onDismiss={closeDialog}
        >
          <View style={styles.packages}>
            {group.packageNames.map((packageName) => (
              <SecondaryText key={packageName}>{packageName}</SecondaryText>
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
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
            <LicenseRow key={group.id} group={group} />
          ))}
        </SettingsSection>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  packages: { gap: 4 },
  statement: { gap: 8, padding: 14 },
});
