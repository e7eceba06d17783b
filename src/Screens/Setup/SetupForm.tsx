import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import { AppButton } from "../../Components/AppButton";
import { DialTrio } from "../../Components/DialTrio";
import { DiscardGuard } from "../../Components/DiscardGuard";
import { Hero } from "../../Components/Hero";
import { PageScrollView } from "../../Components/Page";
import { PageFooter } from "../../Components/PageFooter";
import { SectionTitle } from "../../Components/Typography";
import {
  accessRequestSchema,
  loadFormValues,
  type AccessFormValues,
  type AccessRequest,
} from "../../Model/Access/accessRequest";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { useConnection, useServices } from "../../State/storeHooks";
import type { ScreenProps } from "../routes";
import { ModeCards } from "./ModeCards";
import { ModeFields } from "./ModeFields";
import { StatusCard } from "./StatusCard";
import { TestDialog } from "./TestDialog";
import { useConnectionTest } from "./useConnectionTest";

export function SetupForm(): ReactElement | null {
  const navigation = useNavigation<ScreenProps<"Setup">["navigation"]>();
  const services = useServices();
  const settings = useConnection((state) => state.settings);
  const { control, handleSubmit, setValue, formState } = useForm<AccessFormValues, unknown, AccessRequest>({
    resolver: zodResolver(accessRequestSchema),
    defaultValues: () => loadFormValues(services, settings, services.hostAccess.androidApiLevel),
  });
  const { isLoading, isDirty } = formState;
  const mode = useWatch({ control, name: "mode" });
  const test = useConnectionTest();
  // On first start the navigator replaces this screen by itself.
  useEffect(() => {
    if (test.status === "success" && navigation.canGoBack()) navigation.popTo("Home", { tab: "installed" });
  }, [test.status, navigation]);

  if (isLoading) return null;
  const startTest = handleSubmit((request) => {
    Keyboard.dismiss();
    test.start(request);
  });
  return (
    <>
      <PageScrollView>
        {!settings && (
          <Hero
            picture={<DialTrio />}
            title="Welcome to Watchroll"
            description={`Tidy, edit and back up all your ${HOST_APP_NAME} faces at once.`}
          />
        )}
        <StatusCard />
        <SectionTitle style={styles.sectionTitle}>Access mode</SectionTitle>
        <ModeCards selectedMode={mode} onSelect={(choice) => setValue("mode", choice)} />
        <ModeFields mode={mode} control={control} />
      </PageScrollView>
      <PageFooter>
        <AppButton label="Test connection" onPress={startTest} />
      </PageFooter>
      {(test.status === "pending" || test.status === "error") && (
        <TestDialog mode={mode} currentStep={test.currentStep} error={test.error} onClose={test.cancel} />
      )}
      <DiscardGuard isEnabled={isDirty && test.status !== "success"} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: 4, marginBottom: -4 },
});
