import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Workspace } from "../Model/Workspace";
import type { AppServices } from "../Services/AppServices";
import type { ConnectionState } from "./connectionStore";
import type { AppStores } from "./createAppStores";
import type { EntitlementState } from "./entitlementStore";
import type { OperationState } from "./operationStore";
import type { OverlayState } from "./overlayStore";
import type { SettingsState } from "./settingsStore";

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error("useAppStores was called outside AppStoresContext");
  return stores;
}

export function useServices(): AppServices {
  return useAppStores().services;
}

export function useSettings<Value>(select: (state: SettingsState) => Value): Value {
  return useStore(useAppStores().settings, select);
}

export function useConnection<Value>(select: (state: ConnectionState) => Value): Value {
  return useStore(useAppStores().connection, select);
}

export function useEntitlement<Value>(select: (state: EntitlementState) => Value): Value {
  return useStore(useAppStores().entitlement, select);
}

export function useOverlay<Value>(select: (state: OverlayState) => Value): Value {
  return useStore(useAppStores().overlay, select);
}

export function useOperation<Value>(select: (state: OperationState) => Value): Value {
  return useStore(useAppStores().operation, select);
}

/** For screens that are reachable only once a host directory is configured. */
export function useWorkspace(): Workspace {
  const workspace = useConnection((state) => state.workspace);
  if (!workspace) throw new Error("useWorkspace was called before a host directory was configured");
  return workspace;
}

/** False while the host directory is out of reach. Tools that need it are disabled then. */
export function useHasHostAccess(): boolean {
  return useConnection((state) => state.status === "connected" || state.status === "connecting");
}
