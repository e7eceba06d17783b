import type { WidgetEvidence, WidgetKind } from "./WatchFace";

/** What the user can add. "batteries" adds the watch battery and the phone battery together. */
export type WidgetTool = "light" | "stopwatch" | "date" | "dayDate" | "digitalTime" | "batteries" | "temperature";

const SIMILAR_WIDGETS: Record<WidgetTool, { kinds: WidgetKind[]; cause: string }> = {
  light: { kinds: ["light"], cause: "Already has a light" },
  stopwatch: { kinds: ["stopwatch"], cause: "Already has a stopwatch" },
  date: { kinds: ["date"], cause: "Already shows the date" },
  dayDate: { kinds: ["date"], cause: "Already shows the date" },
  digitalTime: { kinds: ["digitalTime"], cause: "Already shows digital time" },
  batteries: { kinds: ["watchBattery", "phoneBattery"], cause: "Already shows a battery" },
  temperature: { kinds: ["temperature"], cause: "Already shows the temperature" },
};

export const WIDGET_TOOLS = Object.keys(SIMILAR_WIDGETS) as WidgetTool[];

/** The cause to show when a face with `evidence` has a widget similar to what `tool` adds; otherwise null. */
export function findSimilarWidget(evidence: WidgetEvidence, tool: WidgetTool): string | null {
  const { kinds, cause } = SIMILAR_WIDGETS[tool];
  return kinds.some((kind) => evidence[kind] !== undefined) ? cause : null;
}
