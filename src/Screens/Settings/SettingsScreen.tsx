import type { ReactElement } from "react";
import { Page, PageScrollView } from "../../Components/Page";
import { describeAccess } from "../../Model/Access/describeAccess";
import { formatSize } from "../../Model/formatText";
import { readUndoDataSize, UNDO_RETENTION_DAYS } from "../../Model/Operations/history";
import { useStoredData } from "../../State/collectionHooks";
import type { Settings } from "../../State/settingsStore";
import { useConnection, useEntitlement, useOverlay, useServices, useSettings } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";
import type { ScreenProps } from "../routes";
import { ChoiceRow } from "./ChoiceRow";
import { SettingsRow, SettingsSection } from "../../Components/SettingsRow";

const THEME_LABELS = { system: "Same as the system", light: "Light", dark: "Dark" };
const TEMPERATURE_LABELS = { celsius: "Celsius (°C)", fahrenheit: "Fahrenheit (°F)" };

type SectionProps = Pick<ScreenProps<"Settings">, "navigation">;

function FilesSection({ navigation }: SectionProps): ReactElement {
  const { documents } = useServices();
  const settings = useConnection((state) => state.settings);
  const isLost = useConnection((state) => state.status === "lost");
  const undoDataSize = useStoredData(["undoDataSize"], readUndoDataSize).data;
  const retention = `Changes can be undone for ${UNDO_RETENTION_DAYS} days`;
  return (
    <SettingsSection title="Files">
      <SettingsRow
        icon={isLost ? "lan-disconnect" : "folder-network-outline"}
        title="Access and FTP settings"
        description={settings && !isLost ? describeAccess(settings) : "Not connected"}
        onPress={() => navigation.navigate("Setup")}
      />
      <SettingsRow
        icon="micro-sd"
        title="Storage location"
        description={`Backups and SD watches are in ${documents.location}`}
      />
      <SettingsRow
        icon="history"
        title="Undo data"
        description={undoDataSize === undefined ? retention : `${formatSize(undoDataSize)} · ${retention}`}
        onPress={() => navigation.navigate("History")}
      />
    </SettingsSection>
  );
}

function PreferencesSection(): ReactElement {
  const { theme, usesBlackBackground, temperatureUnit, update } = useSettings((state) => state);
  const showToast = useOverlay((state) => state.showToast);
  const saveSettings = (changes: Partial<Settings>): void =>
    void update(changes).catch(() => showToast("Can't save this setting. It lasts until you close the app."));
  return (
    <SettingsSection title="Preferences">
      <ChoiceRow
        icon="thermometer"
        title="Temperature unit"
        labels={TEMPERATURE_LABELS}
        value={temperatureUnit}
        onChange={(value) => saveSettings({ temperatureUnit: value })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title="Theme"
        labels={THEME_LABELS}
        value={theme}
        onChange={(value) => saveSettings({ theme: value })}
      />
      <SettingsRow
        icon="brightness-2"
        title="Black background"
        description="Pure black in the dark theme"
        isChecked={usesBlackBackground}
        onPress={() => saveSettings({ usesBlackBackground: !usesBlackBackground })}
      />
    </SettingsSection>
  );
}

function AppSection({ navigation }: SectionProps): ReactElement {
  const { appVersion, helpUrl, privacyUrl } = useServices();
  const openUrl = useOpenUrl();
  const isPremium = useEntitlement((state) => state.premium);
  return (
    <SettingsSection title="Watchroll">
      <SettingsRow
        icon="crown-outline"
        title="Premium"
        description={isPremium ? "Every tool is unlocked" : "Unlock backups, cleanup and more"}
        onPress={() => navigation.navigate("Purchase")}
      />
      <SettingsRow
        icon="help-circle-outline"
        title="Help"
        description="Set up FTP with a file manager"
        isLink
        onPress={() => openUrl(helpUrl)}
      />
      <SettingsRow
        icon="shield-lock-outline"
        title="Privacy"
        description="No account, no ads, no analytics"
        isLink
        onPress={() => openUrl(privacyUrl)}
      />
      <SettingsRow
        icon="information-outline"
        title="About"
        description={`Version ${appVersion} and licences`}
        onPress={() => navigation.navigate("About")}
      />
    </SettingsSection>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  return (
    <Page title="Settings">
      <PageScrollView>
        <FilesSection navigation={navigation} />
        <PreferencesSection />
        <AppSection navigation={navigation} />
      </PageScrollView>
    </Page>
  );
}
