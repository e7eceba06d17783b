import { z } from "zod";
import { getTitle } from "../Format/definition";
import type { WatchSource } from "../Format/layers";
import { setAttribute } from "../Format/splices";
import { getTagKey, parseTitle } from "../Format/title";
import { createChange, createSkip, type EditOutcome } from "./Edit";

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 20;

/** Control characters, line separators, and the code points that XML forbids. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028\u2029\uFFFE\uFFFF]/u;

/** The rules for a tag that is added. Length counts code points, so that an emoji is not two characters. */
export const TAG_SCHEMA = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1, "Type a tag first")
  .refine((tag) => [...tag].length <= MAX_TAG_LENGTH, `A tag has at most ${MAX_TAG_LENGTH} characters`)
  .refine((tag) => !/[[\]]/.test(tag), "A tag can't contain [ or ]")
  .refine((tag) => !UNPRINTABLE_CHARACTER.test(tag), "A tag can't contain line breaks or control characters");

export interface TagChanges {
  addedTags: string[];
  removedTags: string[];
}

export function includesTag(tags: string[], tag: string): boolean {
  return tags.map(getTagKey).includes(getTagKey(tag));
}

function describeUnchangedTags({ addedTags, removedTags }: TagChanges): string {
  if (addedTags.length === 1 && removedTags.length === 0) return "Already has this tag";
  if (addedTags.length === 0 && removedTags.length === 1) return "Doesn't have this tag";
  return "Its tags are already like this";
}

export function editTags(watch: WatchSource, changes: TagChanges): EditOutcome {
  const { name, tags: originalTags } = parseTitle(getTitle(watch.definition));
  const tags = originalTags.filter((tag) => !includesTag(changes.removedTags, tag));
  const keptCount = tags.length;
  for (const tag of changes.addedTags) if (!includesTag(tags, tag)) tags.push(tag);

  const hasNewTags = tags.length > keptCount;
  if (!hasNewTags && keptCount === originalTags.length) {
    return createSkip("notApplicable", describeUnchangedTags(changes));
  }
  if (hasNewTags && tags.length > MAX_TAG_COUNT) {
    return createSkip("notApplicable", `A watch holds at most ${MAX_TAG_COUNT} tags`);
  }
  const title = [name, ...tags.map((tag) => `[${tag}]`)].filter((part) => part !== "").join(" ");
  return createChange(watch, [setAttribute(watch.definition.root, "name", title)]);
}

export function getTagEditLabel({ addedTags, removedTags }: TagChanges): string {
  if (addedTags.length > 0 && removedTags.length > 0) return "Change tags";
  const [verb, tags] = addedTags.length > 0 ? ["Add", addedTags] : ["Remove", removedTags];
  return `${verb} ${tags.length === 1 ? "tag" : "tags"} ${tags.join(", ")}`;
}
