/** How the app reaches the host directory, and how that choice is stored. */
import { z } from "zod";
import type { AppServices } from "../../Services/AppServices";

const STORAGE_KEY = "access.v1";
/** A new password goes under the key that is not in use, so a failed save leaves the previous login whole. */
const PASSWORD_REFS = ["ftpPassword.1", "ftpPassword.2"] as const;

/** Android 11 closes other apps' files to access by path. */
const FIRST_RESTRICTED_API_LEVEL = 30;
/** From Android 13, the folder picker also refuses other apps' data directories. */
const FIRST_RESTRICTED_PICKER_API_LEVEL = 33;

const accessSettingsSchema = z.discriminatedUnion("mode", [
  /** `directory` is relative to the root of shared storage. */
  z.object({ mode: z.literal("direct"), directory: z.string() }),
  /** `directory` is relative to the granted tree. */
  z.object({ mode: z.literal("folderGrant"), treeUri: z.string(), directory: z.string() }),
  z.object({
    mode: z.literal("ftp"),
    host: z.string(),
    port: z.number(),
    user: z.string(),
    /** The password's key in the secure store. */
    passwordRef: z.enum(PASSWORD_REFS),
    /** The absolute path of the host directory. */
    basePath: z.string(),
    /** The absolute path of the system's downloads directory, if the server serves it. */
    downloadsPath: z.string().nullable(),
    lastOkAt: z.number().nullable(),
  }),
]);

export type AccessSettings = z.infer<typeof accessSettingsSchema>;
export type AccessMode = AccessSettings["mode"];
export type FtpSettings = Extract<AccessSettings, { mode: "ftp" }>;

/** All that is needed to open the host directory. Only FTP uses `password`. */
export interface Access {
  settings: AccessSettings;
  password: string;
}

export type SettingsServices = Pick<AppServices, "settingsStore" | "secureStore">;

export function isRestrictedSystem(androidApiLevel: number): boolean {
  return androidApiLevel >= FIRST_RESTRICTED_API_LEVEL;
}

export function getRecommendedMode(androidApiLevel: number): AccessMode {
  if (!isRestrictedSystem(androidApiLevel)) return "direct";
  return androidApiLevel < FIRST_RESTRICTED_PICKER_API_LEVEL ? "folderGrant" : "ftp";
}

/** Resolves to null when nothing is stored, or nothing valid. */
export async function loadAccessSettings({ settingsStore }: SettingsServices): Promise<AccessSettings | null> {
  const json = await settingsStore.getItem(STORAGE_KEY);
  try {
    return accessSettingsSchema.parse(JSON.parse(json ?? "null"));
  } catch {
    return null;
  }
}

export function saveAccessSettings({ settingsStore }: SettingsServices, settings: AccessSettings): Promise<void> {
  return settingsStore.setItem(STORAGE_KEY, JSON.stringify(settings));
}

/** Resolves to null when the password is gone: Android restores settings to a new phone, but not the secure store. */
export function readFtpPassword({ secureStore }: SettingsServices, settings: FtpSettings): Promise<string | null> {
  return secureStore.getItem(settings.passwordRef).catch(() => null);
}

export function getUnusedPasswordRef(storedSettings: AccessSettings | null): FtpSettings["passwordRef"] {
  const isFirstInUse = storedSettings?.mode === "ftp" && storedSettings.passwordRef === PASSWORD_REFS[0];
  return PASSWORD_REFS[isFirstInUse ? 1 : 0];
}

/** Stores `settings`, with `password` for FTP, and then removes every other password. */
export async function saveAccess(services: SettingsServices, { settings, password }: Access): Promise<void> {
  const passwordRef = settings.mode === "ftp" ? settings.passwordRef : null;
  if (passwordRef) await services.secureStore.setItem(passwordRef, password);
  await saveAccessSettings(services, settings);
  const unusedRefs = PASSWORD_REFS.filter((ref) => ref !== passwordRef);
  // The new settings are in effect by now, so a failed removal must not be reported as a failed save.
  await Promise.allSettled(unusedRefs.map((ref) => services.secureStore.removeItem(ref)));
}
