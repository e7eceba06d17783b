import type { AppServices } from "../../Services/AppServices";
import { HOST_DIRECTORY_NAME } from "../Format/hostLayout";
import {
  isRestrictedSystem,
  loadAccessSettings,
  readFtpPassword,
  saveAccessSettings,
  type AccessSettings,
  type SettingsServices,
} from "./accessSettings";

type AccessServices = SettingsServices & Pick<AppServices, "hostAccess">;

/** Asks for no permission. A restricted system can list a directory without its files, so it is never trusted. */
async function detectDirectAccess(services: AccessServices): Promise<AccessSettings | null> {
  if (isRestrictedSystem(services.hostAccess.androidApiLevel)) return null;
  const entries = await services.hostAccess
    .openSharedDirectory(HOST_DIRECTORY_NAME)
    .list("")
    .catch(() => null);
  if (!entries) return null;
  const settings: AccessSettings = { mode: "direct", directory: HOST_DIRECTORY_NAME };
  await saveAccessSettings(services, settings);
  return settings;
}

/** The stored settings or, on first start, direct access where it works. `password` is null if FTP has lost its own. */
export async function loadAccess(
  services: AccessServices,
): Promise<{ settings: AccessSettings | null; password: string | null }> {
  const settings = (await loadAccessSettings(services)) ?? (await detectDirectAccess(services));
  return { settings, password: settings?.mode === "ftp" ? await readFtpPassword(services, settings) : "" };
}
