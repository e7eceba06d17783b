import { foldText } from "../../Services/foldText";

export interface ParsedTitle {
  /** The title without its tags. */
  name: string;
  tags: string[];
}

/** Splits "Base name [tag1] [tag2]". Only trailing, non-blank groups are tags. */
export function parseTitle(title: string): ParsedTitle {
  const tags: string[] = [];
  let name = title.trimEnd();
  while (name.endsWith("]")) {
    const openingIndex = name.lastIndexOf("[");
    const tag = name.slice(openingIndex + 1, -1).trim();
    if (openingIndex < 0 || tag === "" || tag.includes("]")) break;
    tags.unshift(tag);
    name = name.slice(0, openingIndex).trimEnd();
  }
  const tagKeys = tags.map(getTagKey);
  return { name, tags: tags.filter((tag, index) => tagKeys.indexOf(getTagKey(tag)) === index) };
}

/** Tags with equal keys are the same tag. */
export function getTagKey(tag: string): string {
  return foldText(tag);
}
