/**
 * Reads a face's XML definition. A conforming XML parser does not fit: it turns the raw line feeds in the host's
 * attribute values into spaces, and it does not report the source offsets that a minimal edit needs.
 */
import { decodeXML } from "entities";
import { UserError } from "../errors";
import { decodeExactly } from "./text";

export const MAX_DEFINITION_BYTES = 5 * 1024 * 1024;

export interface XmlElement {
  name: string;
  /** Values with entities decoded, in source order. */
  attributes: ReadonlyMap<string, string>;
  /** The start tag as written, from "<" to ">". */
  startTag: string;
  /** The offset of `startTag` in `Definition.source`. */
  offset: number;
  /** 0 for the root. */
  depth: number;
}

export interface Definition {
  source: string;
  root: XmlElement;
  /** The root's <Layer> children, lowest first. */
  layers: XmlElement[];
  /** Every element in document order, the root and unknown elements included. */
  elements: XmlElement[];
  /** Character data between tags, trimmed. The host writes none. */
  textNodes: string[];
  /** The offset of "</Watch>", or null if the root is self-closing. */
  rootEndTagOffset: number | null;
}

export class DefinitionError extends UserError {}

const NAME = String.raw`[A-Za-z_:\u00C0-\uFFFF][\w.:\u00B7-\uFFFF-]*`;
/** Groups: name, double-quoted value, single-quoted value. */
export const ATTRIBUTE_PATTERN = String.raw`\s+(${NAME})\s*=\s*(?:"([^"]*)"|'([^']*)')`;

const ATTRIBUTE = new RegExp(ATTRIBUTE_PATTERN, "y");
const START_TAG_OPENING = new RegExp(`<(${NAME})`, "y");
const START_TAG_CLOSING = /\s*\/?>/y;
const END_TAG = new RegExp(String.raw`</(${NAME})\s*>`, "y");
const IGNORED_MARKUP = /\s+|<!--[^]*?-->|<\?[^]*?\?>|<!DOCTYPE[^[>]*>/y;
const CHARACTER_DATA = /[^<]+|<!\[CDATA\[[^]*?\]\]>/y;
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']*)/;
const UTF_8_ENCODING_NAMES = /^(utf-?8|(us-)?ascii)$/i;

const NOT_UTF_8_MESSAGE = "The definition is not UTF-8 text";
const TRUNCATED_MESSAGE = "The definition is cut off";

function matchAt(pattern: RegExp, source: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(source);
}

function createSyntaxError(source: string, offset: number): DefinitionError {
  if (!source.includes("</Watch>", offset) && !source.trimEnd().endsWith("</Watch>")) {
    return new DefinitionError(TRUNCATED_MESSAGE);
  }
  const lineNumber = source.slice(0, offset).split("\n").length;
  return new DefinitionError(`The definition is damaged at line ${lineNumber}`);
}

function parseStartTag(source: string, offset: number, name: string, depth: number): XmlElement {
  const attributes = new Map<string, string>();
  let position = offset + 1 + name.length;
  let attributeCount = 0;
  ATTRIBUTE.lastIndex = position;
  for (let match = ATTRIBUTE.exec(source); match; match = ATTRIBUTE.exec(source)) {
    const value = match[2] ?? match[3] ?? "";
    attributes.set(match[1] as string, value.includes("&") ? decodeXML(value) : value);
    attributeCount++;
    position = ATTRIBUTE.lastIndex;
  }
  const closing = matchAt(START_TAG_CLOSING, source, position);
  if (!closing || attributeCount !== attributes.size) throw createSyntaxError(source, position);
  return { name, attributes, startTag: source.slice(offset, position + closing[0].length), offset, depth };
}

/**
 * Throws a DefinitionError unless `source` is one complete <Watch> element. For an edited source, pass the `original`:
 * a start tag that is unchanged keeps its parsed attributes.
 */
export function parseDefinition(source: string, original?: Definition): Definition {
  const declaredEncoding = DECLARED_ENCODING.exec(source)?.[1];
  if (declaredEncoding && !UTF_8_ENCODING_NAMES.test(declaredEncoding)) throw new DefinitionError(NOT_UTF_8_MESSAGE);

  const knownElements = original && new Map(original.elements.map((element) => [element.startTag, element]));
  const elements: XmlElement[] = [];
  const textNodes: string[] = [];
  const openNames: string[] = [];
  let rootEndTagOffset: number | null = null;
  let offset = 0;
  while (offset < source.length) {
    let match: RegExpExecArray | null;
    const acceptsElement = openNames.length > 0 || elements.length === 0;
    if ((match = matchAt(IGNORED_MARKUP, source, offset))) {
      offset += match[0].length;
    } else if (acceptsElement && (match = matchAt(START_TAG_OPENING, source, offset))) {
      const depth = openNames.length;
      const knownElement = knownElements?.get(source.slice(offset, source.indexOf(">", offset) + 1));
      const element = knownElement
        ? { ...knownElement, offset, depth }
        : parseStartTag(source, offset, match[1] as string, depth);
      elements.push(element);
      if (!element.startTag.endsWith("/>")) openNames.push(element.name);
      offset += element.startTag.length;
    } else if ((match = matchAt(END_TAG, source, offset)) && match[1] === openNames.pop()) {
      if (openNames.length === 0) rootEndTagOffset = offset;
      offset += match[0].length;
    } else if (openNames.length > 0 && (match = matchAt(CHARACTER_DATA, source, offset))) {
      textNodes.push(match[0].trim());
      offset += match[0].length;
    } else if (elements.length === 0) {
      break;
    } else {
      throw createSyntaxError(source, offset);
    }
  }

  const root = elements[0];
  if (source.length === 0) throw new DefinitionError("The definition is empty");
  if (root?.name !== "Watch") throw new DefinitionError("The definition is not a watch face");
  if (openNames.length > 0) throw new DefinitionError(TRUNCATED_MESSAGE);
  const layers = elements.filter((element) => element.depth === 1 && element.name === "Layer");
  return { source, root, layers, elements, textNodes, rootEndTagOffset };
}

export function assertDefinitionSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DEFINITION_BYTES) throw new DefinitionError("The definition is larger than 5 MB");
}

export function decodeDefinition(content: Uint8Array): Definition {
  assertDefinitionSize(content.length);
  let source: string;
  try {
    source = decodeExactly(content);
  } catch {
    throw new DefinitionError(NOT_UTF_8_MESSAGE);
  }
  return parseDefinition(source);
}

/** The attribute's value, or "" if the element lacks it. */
export function getAttribute(element: XmlElement, name: string): string {
  return element.attributes.get(name) ?? "";
}

/** The attribute's value if it is a number literal; null if it is an expression, empty or missing. */
export function getNumber(element: XmlElement, name: string): number | null {
  const text = getAttribute(element, name).trim();
  const value = Number(text);
  return text !== "" && Number.isFinite(value) ? value : null;
}

export function getTitle(definition: Definition): string {
  return getAttribute(definition.root, "name");
}
