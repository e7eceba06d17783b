import { MemoryKeyValueStore } from "../../dev/standIns/MemoryKeyValueStore";
import { FakeBilling } from "../../test/FakeBilling";
import { loadEntitlementStore } from "./entitlementStore";

async function createEntitlement() {
  const services = {
    billing: new FakeBilling(),
    secureStore: new MemoryKeyValueStore(),
    settingsStore: new MemoryKeyValueStore(),
  };
  const restart = async () => {
    const restartedStore = await loadEntitlementStore(services);
    await restartedStore.getState().refresh();
    return restartedStore.getState();
  };
  return { ...services, getState: (await loadEntitlementStore(services)).getState, restart };
}

test("keeps the purchase token in the secure store only", async () => {
  const { getState, secureStore, settingsStore } = await createEntitlement();
  await getState().buy();
  expect([...secureStore.items.values()]).toEqual(["test-purchase-token"]);
  expect([...settingsStore.items.values()].join()).not.toContain("test-purchase-token");
});

test.each(["refused", "pending"] as const)("leaves premium false after a %s purchase", async (status) => {
  const { getState, billing } = await createEntitlement();
  billing.purchaseStatus = status;
  await getState().buy();
  expect(getState()).toMatchObject({ premium: false, billingStatus: status });
});

test.each<[string, (billing: FakeBilling) => unknown]>([
  ["is offline", (billing) => (billing.isOffline = true)],
  ["is unavailable", (billing) => (billing.isAvailable = false)],
  ["throws", (billing) => jest.spyOn(billing, "getEntitlement").mockRejectedValue(new Error("binder died"))],
])("uses the last known state after a restart when the store %s", async (_, breakStore) => {
  const { getState, billing, restart } = await createEntitlement();
  await getState().buy();
  breakStore(billing);
  expect(await restart()).toMatchObject({ premium: true, checkedAt: getState().checkedAt });
});

test("forgets premium when the store says that it is no longer owned", async () => {
  const { getState, billing, restart } = await createEntitlement();
  await getState().buy();
  billing.isPremium = false;
  await getState().refresh();
  billing.isOffline = true;
  expect((await restart()).premium).toBe(false);
});

test("unlocks premium when a pending payment clears", async () => {
  const { getState, billing } = await createEntitlement();
  billing.purchaseStatus = "pending";
  await getState().buy();
  billing.isPremium = true;
  await getState().refresh();
  expect(getState().premium).toBe(true);
});

test("unlocks premium even if the token cannot be saved", async () => {
  const { getState, secureStore } = await createEntitlement();
  jest.spyOn(secureStore, "setItem").mockRejectedValue(new Error("keystore locked"));
  await getState().buy();
  expect(getState().premium).toBe(true);
});

test("does not let a slow check overwrite a later purchase", async () => {
  const { getState, billing } = await createEntitlement();
  jest
    .spyOn(billing, "getEntitlement")
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve({ status: "notOwned" }), 10)));
  await Promise.all([getState().refresh(), getState().buy()]);
  expect(getState().premium).toBe(true);
});
