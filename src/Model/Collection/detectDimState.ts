import { showsInDim } from "../Edits/hideSeconds";
import { differsInDim } from "../Edits/removeDim";
import { SecondsFinder } from "../Edits/SecondsFinder";
import type { WatchSource } from "../Format/layers";
import type { ScriptDataFlow } from "../Format/ScriptDataFlow";
import type { WatchFace } from "./WatchFace";

type DimState = Pick<WatchFace, "dimMode" | "hideSecondsInDim">;

/** Uses the rules of Remove dim and Hide seconds, so that a state is set exactly when its tool has nothing to do. */
export function detectDimState(watch: WatchSource, dataFlow?: ScriptDataFlow): DimState {
  const { layers } = watch.definition;
  const finder = new SecondsFinder(watch, dataFlow);
  const hasSeconds = (isInDim: boolean): boolean =>
    layers.some((layer) => showsInDim(layer) === isInDim && finder.getUse(layer) !== null);
  return {
    dimMode: layers.some(differsInDim) ? "normal" : "bright",
    hideSecondsInDim: hasSeconds(false) && !hasSeconds(true),
  };
}
