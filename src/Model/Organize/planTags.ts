import { TAG_SCHEMA, type TagChanges } from "../Edits/editTags";
import { UserError } from "../errors";
import type { Planner } from "../Operations/OperationPlan";
import { createEditPlanner } from "../Operations/planEdit";

function parseTag(text: string): string {
  const result = TAG_SCHEMA.safeParse(text);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
}

/**
 * Throws a UserError if an added tag breaks the rules. A removed tag need not follow them: a title written in the host
 * app can hold a longer one.
 */
export function createTagPlanner(changes: Partial<TagChanges>): Planner {
  const addedTags = (changes.addedTags ?? []).map(parseTag);
  const removedTags = (changes.removedTags ?? []).map((tag) => tag.trim()).filter((tag) => tag !== "");
  if (addedTags.length + removedTags.length === 0) throw new UserError("Choose a tag to add or remove");
  return createEditPlanner({ name: "editTags", addedTags, removedTags });
}
