/** States of the phone, the store and the network that the app can start in. It runs in a browser, a phone and Jest. */
import { Skia } from "@shopify/react-native-skia";
import { accessRequestSchema, DEFAULT_FIELDS } from "../src/Model/Access/accessRequest";
import { ThumbnailCache } from "../src/Rendering/ThumbnailCache";
import { loadConnectionStore } from "../src/State/connectionStore";
import { loadEntitlementStore } from "../src/State/entitlementStore";
import { enlargeCollection } from "./enlargeCollection";
import { loadSamples } from "./samples/loadSamples";
import type { StandIns } from "./standIns/createStandIns";
import { TEST_FTP_LOGIN } from "./standIns/FakeFtpClient";

export const SCENARIOS = {
  firstRun: { group: "Phone", label: "First run", description: "Current Android, nothing set up" },
  restricted: { group: "Phone", label: "Restricted system", description: "Current Android, FTP set up" },
  serverStopped: { group: "Phone", label: "FTP server stopped", description: "Lists show from the cache" },
  hostMissing: { group: "Phone", label: "Host app missing", description: "WatchMaker is not installed" },
  photosDenied: { group: "Phone", label: "No photo access", description: "The permission is denied" },
  empty: { group: "Collection", label: "Empty", description: "No sample files" },
  largeCollection: { group: "Collection", label: "2,000 faces", description: "Copies of the samples" },
  premium: { group: "Store and network", label: "Premium", description: "Bought earlier" },
  offline: { group: "Store and network", label: "Offline", description: "No store and no posts" },
  slowNetwork: { group: "Store and network", label: "Slow network", description: "Posts load slowly" },
  purchaseRefused: { group: "Store and network", label: "Purchase refused", description: "Buy is declined" },
  purchasePending: { group: "Store and network", label: "Purchase pending", description: "The payment does not clear" },
  storeUnavailable: {
    group: "Store and network",
    label: "Store unavailable",
    description: "As in a build without billing",
  },
} as const;

export type ScenarioName = keyof typeof SCENARIOS;

const CURRENT_API_LEVEL = 36;
const LARGE_FACE_COUNT = 2000;
const SLOW_LATENCY_MS = 1500;
/** More than the samples, and few enough that a large collection starts quickly. */
const CACHED_THUMBNAIL_COUNT = 40;

/** An earlier session in which the user set up FTP and, with `fillsCache`, looked through the collection. */
async function runFtpSession({ services }: StandIns, fillsCache: boolean): Promise<void> {
  const connection = await loadConnectionStore(services);
  const port = String(TEST_FTP_LOGIN.port);
  await connection
    .getState()
    .connect(accessRequestSchema.parse({ ...DEFAULT_FIELDS, ...TEST_FTP_LOGIN, port, mode: "ftp" }));
  if (!fillsCache) return;
  await connection.getState().refresh();
  const { workspace } = connection.getState();
  if (!workspace) throw new Error("The FTP session has no workspace after connect");
  const thumbnails = new ThumbnailCache(Skia, workspace);
  for (const face of workspace.index.getFaces().slice(0, CACHED_THUMBNAIL_COUNT)) await thumbnails.update(face);
}

/**
 * Puts the stand-ins into the named scenarios; with none, the phone runs Android 10 with direct access. Without
 * `sampleBundle`, the collection is whatever the caller has written.
 */
export async function applyScenarios(standIns: StandIns, names: string[], sampleBundle?: Uint8Array): Promise<void> {
  const unknownName = names.find((name) => !(name in SCENARIOS));
  if (unknownName) throw new Error(`Unknown scenario "${unknownName}"; expected ${Object.keys(SCENARIOS).join(", ")}`);
  const isActive = (name: ScenarioName): boolean => names.includes(name);
  const { billing, ftpServer, hostAccess, postsApi, services } = standIns;

  if (sampleBundle && !isActive("empty")) await loadSamples(standIns, sampleBundle);
  if (isActive("largeCollection")) await enlargeCollection(standIns.host, LARGE_FACE_COUNT);

  const usesFtp = isActive("restricted") || isActive("serverStopped");
  if (usesFtp || isActive("firstRun")) hostAccess.androidApiLevel = CURRENT_API_LEVEL;
  if (usesFtp && !isActive("firstRun")) await runFtpSession(standIns, isActive("serverStopped"));
  if (isActive("serverStopped")) ftpServer.status = "stopped";
  if (isActive("hostMissing")) hostAccess.isHostInstalled = false;
  if (isActive("photosDenied"))
    services.photos = { ...services.photos, pickPhoto: async () => ({ status: "permissionDenied" }) };

  if (isActive("premium")) billing.isPremium = true;
  // An earlier check leaves the last known state that the app uses offline.
  if (billing.isPremium) await (await loadEntitlementStore(services)).getState().refresh();
  if (isActive("offline")) billing.isOffline = postsApi.isOffline = true;
  if (isActive("slowNetwork")) postsApi.latencyMs = SLOW_LATENCY_MS;
  if (isActive("purchaseRefused")) billing.purchaseStatus = "refused";
  if (isActive("purchasePending")) billing.purchaseStatus = "pending";
  if (isActive("storeUnavailable")) billing.isAvailable = false;
}
