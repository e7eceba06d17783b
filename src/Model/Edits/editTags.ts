import { getTitle } from "../Format/definition";
import type { WatchSource } from "../Format/layers";
import { setAttribute } from "../Format/splices";
import { getTagKey, parseTitle } from "../Format/title";
import { createChange, createSkip, type EditOutcome } from "./Edit";

export const MAX_TAG_COUNT = 10;

export interface TagChanges {
  addedTags: string[];
  removedTags: string[];
}

export function editTags(watch: WatchSource, { addedTags, removedTags }: TagChanges): EditOutcome {
  const { name, tags } = parseTitle(getTitle(watch.definition));
  const removedKeys = removedTags.map(getTagKey);
  const keptTags = tags.filter((tag) => !removedKeys.includes(getTagKey(tag)));
  const newTags = addedTags.filter((tag) => !keptTags.map(getTagKey).includes(getTagKey(tag)));
  if (keptTags.length === tags.length && newTags.length === 0) return createSkip("notApplicable", "Nothing to change");
  if (newTags.length > 0 && keptTags.length + newTags.length > MAX_TAG_COUNT) {
    return createSkip("notApplicable", `A watch holds at most ${MAX_TAG_COUNT} tags`);
  }
  const title = [name, ...[...keptTags, ...newTags].map((tag) => `[${tag}]`)].join(" ").trim();
  return createChange(watch, [setAttribute(watch.definition.root, "name", title)]);
}

export function getTagEditLabel({ addedTags, removedTags }: TagChanges): string {
  if (addedTags.length > 0 && removedTags.length > 0) return "Change tags";
  return addedTags.length > 0 ? `Add tag ${addedTags.join(", ")}` : `Remove tag ${removedTags.join(", ")}`;
}
