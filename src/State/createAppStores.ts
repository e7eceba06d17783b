import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import type { AppServices } from "../Services/AppServices";
import { loadConnectionStore, type ConnectionState } from "./connectionStore";
import { loadEntitlementStore, type EntitlementState } from "./entitlementStore";
import { createOperationStore, type OperationState } from "./operationStore";
import { createOverlayStore, type OverlayState } from "./overlayStore";
import { createQueryClient, invalidateStoredData } from "./queryClient";
import { createSelectionStore, type SelectionStore } from "./selectionStore";
import { loadSettingsStore, type SettingsState } from "./settingsStore";

export interface AppStores {
  services: AppServices;
  queryClient: QueryClient;
  settings: StoreApi<SettingsState>;
  connection: StoreApi<ConnectionState>;
  entitlement: StoreApi<EntitlementState>;
  overlay: StoreApi<OverlayState>;
  /** The selection of the current tab on the home screen. */
  selection: SelectionStore;
  operation: StoreApi<OperationState>;
}

/** Loads stored state only. It waits for neither the host directory nor the network. */
export async function createAppStores(services: AppServices): Promise<AppStores> {
  const [settings, connection, entitlement] = await Promise.all([
    loadSettingsStore(services.settingsStore),
    loadConnectionStore(services),
    loadEntitlementStore(services),
  ]);
  const stores = {
    services,
    queryClient: createQueryClient(),
    settings,
    connection,
    entitlement,
    overlay: createOverlayStore(),
    selection: createSelectionStore(),
  };
  return { ...stores, operation: createOperationStore(stores) };
}

/** Picks up what other apps have changed. */
export async function refreshStoredData({ connection, queryClient }: AppStores): Promise<void> {
  await connection.getState().refresh();
  await invalidateStoredData(queryClient);
}
