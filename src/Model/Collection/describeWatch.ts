import { getTitle } from "../Format/definition";
import { isSquareFace, type WatchSource } from "../Format/layers";
import { isProtectedDefinition } from "../Format/protection";
import { findReferences } from "../Format/references";
import { ScriptDataFlow } from "../Format/ScriptDataFlow";
import { parseTitle } from "../Format/title";
import { detectDimState } from "./detectDimState";
import { detectWidgets } from "./detectWidgets";
import { WIDGET_KINDS, type WatchFace } from "./WatchFace";

/** The fields of a face that follow from its definition and script. */
export type WatchDescription = Omit<
  WatchFace,
  "id" | "path" | "modifiedAt" | "installedAt" | "sizeBytes" | "parts" | "definitionHash"
>;

export function describeWatch(watch: WatchSource): WatchDescription {
  const { definition } = watch;
  const title = getTitle(definition);
  const references = findReferences(watch);
  const dataFlow = new ScriptDataFlow(watch);
  const widgetEvidence = detectWidgets(watch, dataFlow);
  return {
    title,
    ...parseTitle(title),
    protected: isProtectedDefinition(definition),
    unreadableCause: null,
    isSquare: isSquareFace(definition),
    layerCount: definition.layers.length,
    imageRefs: references.images,
    fontRefs: references.fonts,
    scriptRefs: references.scriptNames,
    widgets: WIDGET_KINDS.filter((kind) => widgetEvidence[kind] !== undefined),
    widgetEvidence,
    ...detectDimState(watch, dataFlow),
    hasStopwatch: widgetEvidence.stopwatch !== undefined,
    hasDate: widgetEvidence.date !== undefined,
  };
}

export function describeUnreadableWatch(title: string, isProtected: boolean, cause: string): WatchDescription {
  return {
    title,
    ...parseTitle(title),
    protected: isProtected,
    unreadableCause: cause,
    isSquare: false,
    layerCount: 0,
    imageRefs: [],
    fontRefs: [],
    scriptRefs: [],
    widgets: [],
    widgetEvidence: {},
    dimMode: "normal",
    hideSecondsInDim: false,
    hasStopwatch: false,
    hasDate: false,
  };
}
