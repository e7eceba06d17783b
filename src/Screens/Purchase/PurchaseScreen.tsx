import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../Components/AppButton";
import type { IconName } from "../../Components/AppIcon";
import { Hero } from "../../Components/Hero";
import { IconCircle } from "../../Components/IconCircle";
import { Notice } from "../../Components/Notice";
import { Page, PageScrollView } from "../../Components/Page";
import { PageFooter } from "../../Components/PageFooter";
import type { BillingStatus } from "../../State/entitlementStore";
import { useEntitlement } from "../../State/storeHooks";
import type { ScreenProps } from "../routes";
import { PaidFeatureList } from "./PaidFeatureList";

type NoticeStatus = Exclude<BillingStatus, "owned">;

const NOTICES: Record<NoticeStatus, { icon: IconName; text: string }> = {
  notOwned: { icon: "magnify-close", text: "No earlier purchase was found for this store account." },
  pending: { icon: "timer-sand", text: "Your payment is pending. Premium unlocks once the store confirms it." },
  refused: { icon: "credit-card-off-outline", text: "The purchase was cancelled or declined. You can try again." },
  unavailable: { icon: "store-off-outline", text: "The store is unavailable, so premium can't be bought right now." },
  offline: { icon: "wifi-off", text: "You're offline. Connect to the internet to buy or restore premium." },
};

/** `latestStatus` may come from a background check; `buttonStatus` answered the last press of Buy or Restore. */
function getNoticeStatus(latestStatus: BillingStatus | null, buttonStatus?: BillingStatus): NoticeStatus | null {
  if (latestStatus === "owned") return null;
  if (latestStatus !== "notOwned") return latestStatus;
  // That premium is not owned is news only to a user who pressed a button.
  return buttonStatus === "notOwned" || buttonStatus === "refused" ? buttonStatus : null;
}

function PurchaseControls(): ReactElement {
  const { billingStatus, buy, restore } = useEntitlement((state) => state);
  const request = useMutation({ mutationFn: (action: "buy" | "restore") => (action === "buy" ? buy() : restore()) });
  const status = getNoticeStatus(billingStatus, request.data);
  const runningAction = request.isPending ? request.variables : null;
  return (
    <>
      <View aria-live="polite">{status && <Notice {...NOTICES[status]} />}</View>
      <View style={styles.buttons}>
        <AppButton
          mode="outlined"
          label="Restore"
          isLoading={runningAction === "restore"}
          isDisabled={request.isPending}
          onPress={() => request.mutate("restore")}
          style={styles.button}
        />
        <AppButton
          label="Buy"
          isLoading={runningAction === "buy"}
          isDisabled={request.isPending || billingStatus === "pending"}
          onPress={() => request.mutate("buy")}
          style={styles.button}
        />
      </View>
    </>
  );
}

export function PurchaseScreen({ navigation, route }: ScreenProps<"Purchase">): ReactElement {
  const isPremium = useEntitlement((state) => state.premium);
  return (
    <Page title="Purchase">
      <PageScrollView>
        <Hero
          picture={<IconCircle icon={isPremium ? "check-decagram" : "crown"} size={88} tone="notice" />}
          title={isPremium ? "You have premium" : "Watchroll Premium"}
          description={
            isPremium
              ? "Thank you. Every tool is unlocked, offline too."
              : "One purchase unlocks all these tools. The store shows the price before you pay."
          }
        />
        <PaidFeatureList requestedFeature={route.params?.feature} isOwned={isPremium} />
      </PageScrollView>
      <PageFooter>
        {isPremium ? <AppButton label="Done" onPress={() => navigation.goBack()} /> : <PurchaseControls />}
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1 },
});
