/** Edits to a definition as replacements in its source text, so that every other byte stays as it was. */
import { escapeUTF8 } from "entities";
import { ATTRIBUTE_PATTERN, type Definition, type XmlElement } from "./definition";

export interface Splice {
  start: number;
  end: number;
  text: string;
}

/** Attribute values by name, in the order in which they are written. */
export type Attributes = Record<string, string | number>;

const ATTRIBUTE = new RegExp(ATTRIBUTE_PATTERN, "y");
const DEFAULT_INDENT = "    ";

function serializeAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeUTF8(String(value))}"`)
    .join("");
}

function serializeLayer(attributes: Attributes): string {
  return `<Layer${serializeAttributes(attributes)}/>`;
}

/** A new definition, formatted as the host writes it. */
export function serializeDefinition(rootAttributes: Attributes, layers: Attributes[]): string {
  const lines = layers.map((layer) => `${DEFAULT_INDENT}${serializeLayer(layer)}\n`);
  return `<Watch${serializeAttributes(rootAttributes)}>\n${lines.join("")}</Watch>\n`;
}

/** Writes line feeds the way `previousRawValue` did: the host may treat a raw one and "&#10;" differently. */
function encodeValue(value: string, previousRawValue: string): string {
  const encodedValue = escapeUTF8(value);
  return previousRawValue.includes("\n") ? encodedValue : encodedValue.replaceAll("\n", "&#10;");
}

/** Replaces the attribute's value, or appends the attribute if `element` lacks it. */
export function setAttribute(element: XmlElement, name: string, value: string): Splice {
  let position = 1 + element.name.length;
  ATTRIBUTE.lastIndex = position;
  for (let match = ATTRIBUTE.exec(element.startTag); match; match = ATTRIBUTE.exec(element.startTag)) {
    position = ATTRIBUTE.lastIndex;
    if (match[1] === name) {
      const rawValue = match[2] ?? match[3] ?? "";
      const end = element.offset + position - 1;
      return { start: end - rawValue.length, end, text: encodeValue(value, rawValue) };
    }
  }
  const start = element.offset + position;
  return { start, end: start, text: serializeAttributes({ [name]: value }) };
}

/** Inserts `layers` below the layer at `layerIndex`, or on top when `layerIndex` is the layer count. */
export function insertLayers(definition: Definition, layerIndex: number, layers: Attributes[]): Splice {
  const { source, root, rootEndTagOffset } = definition;
  const firstLayerOffset = definition.layers[0]?.offset;
  const leadingText = source.slice(root.offset + root.startTag.length, firstLayerOffset ?? 0);
  const separator = /\r?\n[ \t]*$/.exec(leadingText)?.[0] ?? `\n${DEFAULT_INDENT}`;
  const text = layers.map((layer) => separator + serializeLayer(layer)).join("");

  if (rootEndTagOffset === null) {
    const end = root.offset + root.startTag.length;
    return { start: end - "/>".length, end, text: `>${text}\n</Watch>` };
  }
  const nextOffset = definition.layers[layerIndex]?.offset ?? rootEndTagOffset;
  const start = source.slice(0, nextOffset).trimEnd().length;
  return { start, end: start, text };
}

/** Applies non-overlapping splices, given in any order. Insertions at the same offset keep their order. */
export function applySplices(source: string, splices: Splice[]): string {
  let result = "";
  let position = 0;
  for (const { start, end, text } of [...splices].sort((left, right) => left.start - right.start)) {
    if (start < position) throw new RangeError(`Splice at offset ${start} overlaps one that ends at ${position}`);
    result += source.slice(position, start) + text;
    position = end;
  }
  return result + source.slice(position);
}
