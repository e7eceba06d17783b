import { createStore, type StoreApi } from "zustand";
import { describeError } from "../Model/errors";
import { HOST_DIRECTORY_NAME } from "../Model/Format/hostLayout";
import { expireUndoData } from "../Model/Operations/history";
import { refreshCollection } from "../Model/Operations/planOperation";
import { openWorkspace, type Workspace } from "../Model/Workspace";
import type { AppServices } from "../Services/AppServices";

export interface ConnectionState {
  /** `lost` still has a workspace, so lists show from the index. */
  status: "connecting" | "connected" | "lost" | "needsSetup" | "hostMissing";
  /** Null until a host directory is configured. */
  workspace: Workspace | null;
  /** Why the status is `lost`, for the user. */
  errorMessage: string | null;
  isRefreshing: boolean;
  /** Reconnects if needed, repairs an interrupted operation and scans. It never rejects. */
  refresh(): Promise<void>;
}

export async function loadConnectionStore(services: AppServices): Promise<StoreApi<ConnectionState>> {
  const workspace = await openWorkspace(services, {
    directoryId: `direct:${HOST_DIRECTORY_NAME}`,
    host: services.hostAccess.openSharedDirectory(HOST_DIRECTORY_NAME),
    downloads: services.hostAccess.openSharedDirectory("Download"),
  });
  return createStore<ConnectionState>((set) => ({
    status: "connecting",
    workspace,
    errorMessage: null,
    isRefreshing: false,
    async refresh() {
      set({ isRefreshing: true });
      try {
        await refreshCollection(workspace);
        await expireUndoData(workspace);
        set({ status: "connected", errorMessage: null, isRefreshing: false });
      } catch (error) {
        set({ status: "lost", errorMessage: describeError(error), isRefreshing: false });
      }
    },
  }));
}
