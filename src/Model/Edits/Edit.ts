import type { SkipReason } from "../errors";
import type { WatchSource } from "../Format/layers";
import { applySplices, type Splice } from "../Format/splices";

export type EditOutcome =
  /** `note` tells the user about a limit of the change. */
  { status: "changed"; source: string; note?: string } | { status: "skipped"; reason: SkipReason; cause: string };

/** A pure function from a face to its new definition source. */
export type Edit = (watch: WatchSource) => EditOutcome;

export function createChange({ definition }: WatchSource, splices: Splice[], note?: string): EditOutcome {
  return { status: "changed", source: applySplices(definition.source, splices), note };
}

export function createSkip(reason: SkipReason, cause: string): EditOutcome {
  return { status: "skipped", reason, cause };
}
