/** The state of the tag editor's chips. */
import { countTags } from "../Collection/filterWatches";
import type { WatchFace } from "../Collection/WatchFace";
import { includesTag, TAG_SCHEMA, type TagChanges } from "../Edits/editTags";
import { getTagKey } from "../Format/title";

/** How many of the selected faces have a tag. */
export type TagCoverage = "all" | "some" | "none";

export interface TagChoice {
  tag: string;
  /** The number of selected faces that have the tag before the changes. */
  watchCount: number;
  initialCoverage: TagCoverage;
}

export const NO_TAG_CHANGES: TagChanges = { addedTags: [], removedTags: [] };

function canAddTag(tag: string): boolean {
  return TAG_SCHEMA.safeParse(tag).success;
}

/** The selection's tags, then the other tags of the collection; each part is ordered by use. */
export function listTagChoices(allFaces: WatchFace[], selectedFaces: WatchFace[]): TagChoice[] {
  const selectedCounts = countTags(selectedFaces);
  const selectedKeys = new Set(selectedCounts.map(({ tag }) => getTagKey(tag)));
  const otherCounts = countTags(allFaces).filter(({ tag }) => !selectedKeys.has(getTagKey(tag)) && canAddTag(tag));
  return [
    ...selectedCounts.map((count): TagChoice => ({
      ...count,
      initialCoverage: count.watchCount === selectedFaces.length ? "all" : "some",
    })),
    ...otherCounts.map(({ tag }) => createNewChoice(tag)),
  ];
}

export function createNewChoice(tag: string): TagChoice {
  return { tag, watchCount: 0, initialCoverage: "none" };
}

export function getCoverage({ tag, initialCoverage }: TagChoice, changes: TagChanges): TagCoverage {
  if (includesTag(changes.addedTags, tag)) return "all";
  return includesTag(changes.removedTags, tag) ? "none" : initialCoverage;
}

export function setCoverage(choice: TagChoice, changes: TagChanges, coverage: TagCoverage): TagChanges {
  const isOtherTag = (tag: string): boolean => getTagKey(tag) !== getTagKey(choice.tag);
  const addedTags = changes.addedTags.filter(isOtherTag);
  const removedTags = changes.removedTags.filter(isOtherTag);
  if (coverage !== choice.initialCoverage) (coverage === "all" ? addedTags : removedTags).push(choice.tag);
  return { addedTags, removedTags };
}

/** A tap goes from "some" to "all" to "none" and back to the start. */
export function cycleCoverage(choice: TagChoice, changes: TagChanges): TagChanges {
  const cycle: TagCoverage[] = [choice.initialCoverage, canAddTag(choice.tag) ? "all" : "none", "none"];
  const states = [...new Set(cycle)];
  const nextState = states[states.indexOf(getCoverage(choice, changes)) + 1] ?? choice.initialCoverage;
  return setCoverage(choice, changes, nextState);
}
