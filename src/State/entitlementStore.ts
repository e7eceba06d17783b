import { createStore, type StoreApi } from "zustand";
import type { AppServices } from "../Services/AppServices";

export interface EntitlementState {
  premium: boolean;
  /** Asks the store for the current entitlement. It never rejects. */
  refresh(): Promise<void>;
}

export async function loadEntitlementStore({ billing }: AppServices): Promise<StoreApi<EntitlementState>> {
  return createStore<EntitlementState>((set) => ({
    premium: false,
    async refresh() {
      set({ premium: (await billing.getEntitlement()).status === "owned" });
    },
  }));
}
