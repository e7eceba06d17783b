import { loadSamples } from "./samples/loadSamples";
import type { StandIns } from "./standIns/createStandIns";

/** Fills the stand-ins with the sample collection and puts them into the named states. */
export async function applyScenarios(standIns: StandIns, names: string[]): Promise<void> {
  if (!names.includes("empty"))
    await loadSamples(standIns, new Uint8Array(await (await fetch("/samples.zip")).arrayBuffer()));
  standIns.billing.isPremium = names.includes("premium");
  standIns.billing.isOffline = names.includes("offline");
  standIns.postsApi.isOffline = names.includes("offline");
}
