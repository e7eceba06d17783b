import type { WatchPart } from "../Format/hostLayout";

export const WIDGET_KINDS = [
  "date",
  "dayDate",
  "digitalTime",
  "watchBattery",
  "phoneBattery",
  "temperature",
  "stopwatch",
  "light",
] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** For each widget that a face has, the data tag or tap action that shows it, such as "{dd}". */
export type WidgetEvidence = Partial<Record<WidgetKind, string>>;

/** An installed face, as the index holds it. Times are epoch milliseconds. */
export interface WatchFace {
  /** The definition's file name, such as "u1.xml". */
  id: string;
  path: string;
  /** The full title, tags included. */
  title: string;
  /** The title without its tags. */
  name: string;
  tags: string[];
  protected: boolean;
  /** Why the definition cannot be read, or null if it can. Such a face is never rewritten. */
  unreadableCause: string | null;
  modifiedAt: number;
  installedAt: number;
  /** The definition, script and previews; shared resources are not counted. */
  sizeBytes: number;
  parts: WatchPart[];
  isSquare: boolean;
  layerCount: number;
  imageRefs: string[];
  fontRefs: string[];
  /** See `ResourceReferences.scriptNames`. */
  scriptRefs: string[];
  widgets: WidgetKind[];
  widgetEvidence: WidgetEvidence;
  dimMode: "normal" | "bright";
  hideSecondsInDim: boolean;
  hasStopwatch: boolean;
  hasDate: boolean;
  /** The SHA-1 of the file at `path`. For the content hash, see `computeInstalledContentHash`. */
  definitionHash: string;
}

export function getDisplayName(face: WatchFace): string {
  return face.name || face.title || face.id;
}
