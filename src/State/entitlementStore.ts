import { createStore, type StoreApi } from "zustand";
import type { AppServices } from "../Services/AppServices";
import type { BillingResult } from "../Services/Billing";
import { Mutex } from "../Services/Mutex";

const TOKEN_KEY = "purchaseToken";
const CHECKED_AT_KEY = "entitlementCheckedAt.v1";

export type BillingStatus = BillingResult["status"];

export interface EntitlementState {
  premium: boolean;
  /** When the store last said whether premium is owned, in epoch milliseconds. */
  checkedAt: number | null;
  /** The store's latest answer since the app started. */
  billingStatus: BillingStatus | null;
  /** Asks the store for the current entitlement. It never rejects, and neither do `buy` and `restore`. */
  refresh(): Promise<void>;
  buy(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

type EntitlementServices = Pick<AppServices, "billing" | "secureStore" | "settingsStore">;

export async function loadEntitlementStore(services: EntitlementServices): Promise<StoreApi<EntitlementState>> {
  const { billing, secureStore, settingsStore } = services;
  // The token is the last known state. It is unreadable after a restore to another phone, until the store answers.
  const storedToken = await secureStore.getItem(TOKEN_KEY).catch(() => null);
  const storedCheckedAt = Number(await settingsStore.getItem(CHECKED_AT_KEY)) || null;
  // The purchase sheet ends in a return to the foreground, whose refresh must not overtake the purchase.
  const mutex = new Mutex();

  const store = createStore<EntitlementState>(() => ({
    premium: storedToken !== null,
    checkedAt: storedCheckedAt,
    billingStatus: null,
    refresh: async () => void (await sendRequest(() => billing.getEntitlement())),
    buy: () => sendRequest(() => billing.buy()),
    restore: () => sendRequest(() => billing.restore()),
  }));

  async function saveEntitlement(purchaseToken: string | null, checkedAt: number): Promise<void> {
    await (purchaseToken === null ? secureStore.removeItem(TOKEN_KEY) : secureStore.setItem(TOKEN_KEY, purchaseToken));
    await settingsStore.setItem(CHECKED_AT_KEY, String(checkedAt));
  }

  function sendRequest(request: () => Promise<BillingResult>): Promise<BillingStatus> {
    return mutex.run(async () => {
      const result = await request().catch((): BillingResult => ({ status: "unavailable" }));
      if (result.status !== "owned" && result.status !== "notOwned") {
        store.setState({ billingStatus: result.status });
        return result.status;
      }
      const checkedAt = Date.now();
      store.setState({ premium: result.status === "owned", checkedAt, billingStatus: result.status });
      // The store holds the purchase, and the next refresh saves it again, so a failed save loses nothing.
      await saveEntitlement(result.status === "owned" ? result.purchaseToken : null, checkedAt).catch(() => undefined);
      return result.status;
    });
  }

  return store;
}
