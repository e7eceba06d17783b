import { isAscii } from "../../Services/foldText";
import { getTagKey } from "../Format/title";
import { findSimilarWidget, type WidgetTool } from "./similarWidgets";
import type { WatchFace } from "./WatchFace";

export type MissingWidget = Exclude<WidgetTool, "dayDate">;

export interface WatchFilter {
  query: string;
  tag: string | null;
  /** Keeps the faces that have nothing similar to this widget and can be edited. */
  missingWidget: MissingWidget | null;
}

export const EMPTY_FILTER: WatchFilter = { query: "", tag: null, missingWidget: null };

export interface TagCount {
  tag: string;
  watchCount: number;
}

const searchTextByFace = new WeakMap<WatchFace, string>();

/** Ignores case and accents, so that "cafe" finds "Café". */
function toSearchText(text: string): string {
  return (isAscii(text) ? text : text.normalize("NFD").replace(/[\u0300-\u036f]/g, "")).toLowerCase();
}

function getSearchText(face: WatchFace): string {
  let searchText = searchTextByFace.get(face);
  if (searchText === undefined) {
    searchText = toSearchText(face.title);
    searchTextByFace.set(face, searchText);
  }
  return searchText;
}

function lacksWidget(face: WatchFace, widget: WidgetTool): boolean {
  return !face.protected && face.unreadableCause === null && findSimilarWidget(face.widgetEvidence, widget) === null;
}

/** Every word of the query must occur in the title, which includes the tags. */
export function filterWatches(faces: WatchFace[], { query, tag, missingWidget }: WatchFilter): WatchFace[] {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  const tagKey = tag === null ? null : getTagKey(tag);
  return faces.filter(
    (face) =>
      words.every((word) => getSearchText(face).includes(word)) &&
      (tagKey === null || face.tags.some((faceTag) => getTagKey(faceTag) === tagKey)) &&
      (missingWidget === null || lacksWidget(face, missingWidget)),
  );
}

/** The tags in use, most used first. */
export function countTags(faces: WatchFace[]): TagCount[] {
  const countsByKey = new Map<string, TagCount>();
  for (const tag of faces.flatMap((face) => face.tags)) {
    const key = getTagKey(tag);
    const count = countsByKey.get(key) ?? { tag, watchCount: 0 };
    count.watchCount++;
    countsByKey.set(key, count);
  }
  return [...countsByKey.values()].sort(
    (left, right) => right.watchCount - left.watchCount || left.tag.localeCompare(right.tag),
  );
}
