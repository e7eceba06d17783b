import { createStore, type StoreApi } from "zustand";
import type { AccessRequest } from "../Model/Access/accessRequest";
import {
  getUnusedPasswordRef,
  saveAccess,
  saveAccessSettings,
  type Access,
  type AccessSettings,
} from "../Model/Access/accessSettings";
import { loadAccess } from "../Model/Access/loadAccess";
import { openConnection } from "../Model/Access/openConnection";
import { testConnection, type TestControl } from "../Model/Access/testConnection";
import { describeError } from "../Model/errors";
import { HOST_PACKAGE_NAME } from "../Model/Format/hostLayout";
import { expireUndoData } from "../Model/Operations/history";
import { refreshCollection } from "../Model/Operations/planOperation";
import { openWorkspace, type Workspace } from "../Model/Workspace";
import type { AppServices } from "../Services/AppServices";
import { Mutex } from "../Services/Mutex";

export interface ConnectionState {
  /** `lost` still has a workspace, so lists show from the index. */
  status: "connecting" | "connected" | "lost" | "needsSetup" | "hostMissing";
  /** The last settings that worked. With a null `workspace`, they were restored without their password. */
  settings: AccessSettings | null;
  /** Null until a host directory is configured. */
  workspace: Workspace | null;
  /** Why the status is `lost`, for the user. */
  errorMessage: string | null;
  isRefreshing: boolean;
  /** Reconnects if needed, repairs an interrupted operation and scans. It never rejects. */
  refresh(): Promise<void>;
  /**
   * Tests `request`, then saves it and switches to it; the caller refreshes. If it rejects, or `control.signal` aborts
   * it, the previous settings stay. Resolves to whether it switched.
   */
  connect(request: AccessRequest, control?: TestControl): Promise<boolean>;
}

/** A failed query must not lock the user out. */
function isHostInstalled({ hostAccess }: AppServices): Promise<boolean> {
  return hostAccess.isPackageInstalled(HOST_PACKAGE_NAME).catch(() => true);
}

export async function loadConnectionStore(services: AppServices): Promise<StoreApi<ConnectionState>> {
  const workspacesById = new Map<string, Workspace>();
  // Refreshes and connection tests take turns, so neither works with settings that the other has replaced.
  const mutex = new Mutex();
  let queuedRefresh: Promise<void> | null = null;
  let attached: { access: Access; close(): void } | null = null;

  const store = createStore<ConnectionState>(() => ({
    status: "needsSetup",
    settings: null,
    workspace: null,
    errorMessage: null,
    isRefreshing: false,
    // The running refresh may have missed a change, so one more waits behind it. Further callers share that one.
    refresh: () => (queuedRefresh ??= mutex.run(runRefresh)),
    connect: (request, control = {}) => mutex.run(() => runConnect(request, control)),
  }));

  /** Closes the current FTP connections, and returns the workspace of `access` with new ones that open on first use. */
  async function attachWorkspace(access: Access): Promise<Workspace> {
    const { connection, close } = openConnection(services.hostAccess, access);
    const workspace = workspacesById.get(connection.directoryId) ?? (await openWorkspace(services, connection));
    workspacesById.set(connection.directoryId, workspace);
    const previousWorkspace = store.getState().workspace ?? workspace;
    await previousWorkspace.mutex.run(async () => {
      attached?.close();
      attached = { access, close };
      Object.assign(workspace, connection);
    });
    return workspace;
  }

  async function activate(access: Access): Promise<void> {
    const workspace = await attachWorkspace(access);
    store.setState({ status: "connecting", settings: access.settings, workspace, errorMessage: null });
  }

  async function runConnect(request: AccessRequest, control: TestControl): Promise<boolean> {
    // The test opens connections of its own, so the idle ones close first to keep the total within the limit.
    if (attached) await attachWorkspace(attached.access);
    const passwordRef = getUnusedPasswordRef(store.getState().settings);
    const settings = await testConnection(services.hostAccess, request, passwordRef, control);
    if (control.signal?.aborted) return false;
    const access = { settings, password: request.password };
    await saveAccess(services, access);
    await activate(access);
    return true;
  }

  async function recordFtpSuccess(): Promise<void> {
    const { settings } = store.getState();
    if (settings?.mode !== "ftp") return;
    const updatedSettings = { ...settings, lastOkAt: Date.now() };
    store.setState({ settings: updatedSettings });
    // The time is for display only, so a failed save is no loss of access.
    await saveAccessSettings(services, updatedSettings).catch(() => undefined);
  }

  async function checkAccess(): Promise<ConnectionState["status"]> {
    const { workspace, status } = store.getState();
    if (!(await isHostInstalled(services))) return "hostMissing";
    if (!workspace) return "needsSetup";
    if (status === "hostMissing") store.setState({ status: "connecting" });
    await refreshCollection(workspace);
    await expireUndoData(workspace);
    await recordFtpSuccess();
    return "connected";
  }

  async function runRefresh(): Promise<void> {
    queuedRefresh = null;
    store.setState({ isRefreshing: true });
    try {
      store.setState({ status: await checkAccess(), errorMessage: null, isRefreshing: false });
    } catch (error) {
      store.setState({ status: "lost", errorMessage: describeError(error), isRefreshing: false });
    }
  }

  const { settings, password } = await loadAccess(services);
  store.setState({ settings });
  if (settings && password !== null) await activate({ settings, password });
  if (!(await isHostInstalled(services))) store.setState({ status: "hostMissing" });
  return store;
}
