import { useOverlay, useServices } from "./storeHooks";

/** Returns a function that opens a web page, or says that it could not. */
export function useOpenUrl(): (url: string) => void {
  const services = useServices();
  const showToast = useOverlay((state) => state.showToast);
  return (url) => void services.openUrl(url).catch(() => showToast(`Can't open ${url}`));
}
