import { detectWidgets } from "../Collection/detectWidgets";
import { findSimilarWidget, type WidgetTool } from "../Collection/similarWidgets";
import type { WatchSource } from "../Format/layers";
import { addStopwatch } from "./addStopwatch";
import { createSkip, type EditOutcome } from "./Edit";
import { editTags, getTagEditLabel, type TagChanges } from "./editTags";

export interface WidgetOptions {
  /** Celsius by default. */
  temperatureUnit?: "celsius" | "fahrenheit";
  /** True by default. */
  uses24HourClock?: boolean;
}

/** An edit with its options. The journal stores it as JSON, to apply it again after the host app overwrote it. */
export type EditRequest =
  | ({ name: "addWidget"; widget: WidgetTool } & WidgetOptions)
  | { name: "removeDim" }
  | { name: "hideSeconds" }
  | ({ name: "editTags" } & TagChanges);

/** The name of the edit in History. */
export function getEditLabel(request: EditRequest): string {
  return request.name === "editTags" ? getTagEditLabel(request) : "Add stopwatch hands";
}

export function isAllowedOnProtected(request: EditRequest): boolean {
  return request.name === "editTags";
}

export function applyEdit(watch: WatchSource, request: EditRequest): EditOutcome {
  if (request.name === "editTags") return editTags(watch, request);
  if (request.name !== "addWidget") return createSkip("notApplicable", "Nothing to change");
  const similarWidgetCause = findSimilarWidget(detectWidgets(watch), request.widget);
  return similarWidgetCause ? createSkip("hasSimilar", similarWidgetCause) : addStopwatch(watch);
}
