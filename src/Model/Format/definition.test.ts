import { DOMParser } from "@xmldom/xmldom";
import fc from "fast-check";
import { createDefinitionSource, createTextLayer } from "../../../test/support/faces";
import { decodeDefinition, getAttribute, getTitle, parseDefinition } from "./definition";
import { applySplices, insertLayers, setAttribute } from "./splices";
import { encodeText } from "./text";

const SOURCE = `<Watch name="Diver">\n    <Layer type="text" text="a"/>\n    <Layer type="shape" x="1"/>\n</Watch>\n`;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const userText = fc.string({ unit: fc.constantFrom(..."ab <>&\"'\n[]{}$=/é", "🙂", "&amp;", "-->", "]]>") });

function setFirstLayerAttribute(source, name, value) {
  return applySplices(source, [setAttribute(parseDefinition(source).layers[0], name, value)]);
}

describe("reading", () => {
  test("keeps raw line feeds in attribute values", () => {
    const { layers } = parseDefinition(`<Watch name="x"><Layer tap_action="script:a=1 -- one\nb=2"/></Watch>`);
    expect(getAttribute(layers[0], "tap_action")).toBe("script:a=1 -- one\nb=2");
  });

  test("decodes named and numeric entities", () => {
    expect(getTitle(parseDefinition(`<Watch name="B&amp;R &lt;&#233;&#x1F642;&apos;"/>`))).toBe("B&R <é🙂'");
  });

  test("accepts a raw < or & in a hand-edited value", () => {
    const { layers } = parseDefinition(`<Watch name="x"><Layer opacity="{bl}<5 & 1"/></Watch>`);
    expect(getAttribute(layers[0], "opacity")).toBe("{bl}<5 & 1");
  });

  test("does not take a commented-out or nested layer for a layer", () => {
    const source = `<Watch name="x"><!-- <Layer/> --><Group><Layer/></Group><Layer type="a"></Layer></Watch>`;
    expect(parseDefinition(source).layers.map((layer) => getAttribute(layer, "type"))).toEqual(["a"]);
  });

  test.each([
    ["a byte order mark", `\uFEFF${SOURCE}`],
    ["an XML declaration", `<?xml version='1.0' encoding='UTF-8'?>\n${SOURCE}`],
    ["CRLF", SOURCE.replaceAll("\n", "\r\n")],
    ["single quotes", SOURCE.replaceAll('"', "'")],
  ])("reads a file with %s like a clean one", (_, source) => {
    const getAttributes = ({ elements }) => elements.map((element) => [...element.attributes]);
    expect(getAttributes(decodeDefinition(encodeText(source)))).toEqual(getAttributes(parseDefinition(SOURCE)));
  });

  test("refuses every truncation", () => {
    for (let length = 0; length < SOURCE.trimEnd().length; length++) {
      expect(() => parseDefinition(SOURCE.slice(0, length))).toThrow(/cut off|empty|not a watch face/);
    }
  });

  test.each([
    ["Latin-1 bytes", Buffer.from(SOURCE.replace("Diver", "Café"), "latin1"), "not UTF-8"],
    ["UTF-16", Buffer.from(`\uFEFF${SOURCE}`, "utf16le"), "not UTF-8"],
    ["another declared encoding", encodeText(`<?xml version="1.0" encoding="ISO-8859-1"?>${SOURCE}`), "not UTF-8"],
    ["another root element", encodeText("<html></html>"), "not a watch face"],
    ["a repeated attribute", encodeText(SOURCE.replace('x="1"', 'x="1" x="2"')), "damaged at line 3"],
    ["old bytes after the root", encodeText(`${SOURCE}/>\n</Watch>\n`), "damaged at line 5"],
    ["more than 5 MB", new Uint8Array(5 * 1024 * 1024 + 1), "larger than 5 MB"],
  ])("names the cause for %s", (_, content, cause) => {
    expect(() => decodeDefinition(content)).toThrow(cause);
  });
});

describe("editing", () => {
  test("replaces only the attribute's value", () => {
    expect(setFirstLayerAttribute(SOURCE, "text", "b")).toBe(SOURCE.replace('text="a"', 'text="b"'));
  });

  test("is not misled by an attribute name inside another value", () => {
    const source = `<Watch><Layer text=" x='5'" x="1"/></Watch>`;
    expect(setFirstLayerAttribute(source, "x", "2")).toBe(source.replace('x="1"', 'x="2"'));
  });

  test("appends an attribute that the layer lacks", () => {
    expect(setFirstLayerAttribute(SOURCE, "display", "b")).toBe(SOURCE.replace('"a"/>', '"a" display="b"/>'));
  });

  test.each(["\n", "&#10;"])("writes a line feed as %j where the value did", (lineFeed) => {
    const source = `<Watch><Layer text="a${lineFeed}b"/></Watch>`;
    expect(setFirstLayerAttribute(source, "text", "c\nd")).toContain(`text="c${lineFeed}d"`);
  });

  test("keeps any text as text, for an independent XML parser too", () => {
    const property = fc.property(userText, (text) => {
      const source = setFirstLayerAttribute(createDefinitionSource({ layers: [createTextLayer("")] }), "text", text);
      const layers = new DOMParser().parseFromString(source, "text/xml").getElementsByTagName("Layer");
      expect([layers.length, layers[0].getAttribute("text")]).toEqual([1, text]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("inserts a layer with the file's own line ending and indent", () => {
    const source = SOURCE.replaceAll("\n    ", "\r\n\t");
    const result = applySplices(source, [insertLayers(parseDefinition(source), 1, [{ type: "new" }])]);
    expect(result).toBe(source.replace('"a"/>', '"a"/>\r\n\t<Layer type="new"/>'));
  });

  test("parses an edited source the same with and without its original", () => {
    const original = parseDefinition(SOURCE.replace('text="a"', 'text="a>b"'));
    const source = applySplices(original.source, [insertLayers(original, 0, [{ type: "new" }])]);
    expect(parseDefinition(source, original)).toEqual(parseDefinition(source));
  });

  test("opens a self-closing root to insert a layer", () => {
    const source = '<Watch name="x"/>';
    const result = applySplices(source, [insertLayers(parseDefinition(source), 0, [{ type: "new" }])]);
    expect(parseDefinition(result).layers).toHaveLength(1);
  });
});
