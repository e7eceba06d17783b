import { decodeXML } from "entities";
import { getAttribute, type Definition } from "./definition";
import { hasProtectedExtension } from "./hostLayout";
import { getImageNames } from "./references";
import { decodeText } from "./text";

const HEADER_BYTE_COUNT = 8192;

/** `protected="y"` on a layer is the editor's layer lock and is not a marker. */
export function isProtectedDefinition(definition: Definition): boolean {
  return (
    getAttribute(definition.root, "protection").toLowerCase() === "y" ||
    definition.elements.some((element) => getImageNames(element).some(hasProtectedExtension))
  );
}

export interface DefinitionHeader {
  title: string | null;
  isProtected: boolean;
}

/** What the plain-text start of a definition says when the whole does not parse. */
export function readDefinitionHeader(content: Uint8Array): DefinitionHeader {
  const rootTag = /<Watch\s[^>]*/.exec(decodeText(content.subarray(0, HEADER_BYTE_COUNT)))?.[0] ?? "";
  const rawTitle = /\sname="([^"]+)"/.exec(rootTag)?.[1];
  return { title: rawTitle ? decodeXML(rawTitle) : null, isProtected: /\sprotection=["']y["']/i.test(rootTag) };
}
