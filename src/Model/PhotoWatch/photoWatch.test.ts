import { getAttribute } from "../Format/definition";
import { isSquareFace } from "../Format/layers";
import { findReferences } from "../Format/references";
import { encodeText } from "../Format/text";
import { parseArchiveDefinition } from "../Install/InstallCandidate";
import { createPhotoWatch, DEFAULT_DESIGN, HAND_COLORS, titleFormSchema, type PhotoWatchDesign } from "./photoWatch";

const PHOTO_JPEG = encodeText("photo");

function createFace(design: Partial<PhotoWatchDesign> = {}) {
  const files = createPhotoWatch("Lake", PHOTO_JPEG, { ...DEFAULT_DESIGN, ...design }, () => encodeText("hand"));
  return { files, definition: parseArchiveDefinition(files) };
}

/** As WCAG defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe("createPhotoWatch", () => {
  it("puts the photo in the lowest layer", () => {
    const { files, definition } = createFace();
    expect(files.resources.get(`images/${getAttribute(definition.layers[0]!, "path")}`)).toBe(PHOTO_JPEG);
  });

  it("bundles exactly the images that the definition names", () => {
    const { files, definition } = createFace();
    const referencedPaths = findReferences({ definition, script: "" }).images.map((name) => `images/${name}`);
    expect([...files.resources.keys()].sort()).toEqual(referencedPaths.sort());
  });

  it.each([true, false])("writes the shape for isSquare = %s", (isSquare) => {
    expect(isSquareFace(createFace({ isSquare }).definition)).toBe(isSquare);
  });

  it.each([true, false])("writes the marks for hasHourMarks = %s", (hasHourMarks) => {
    const { layers } = createFace({ hasHourMarks }).definition;
    expect(layers.some((layer) => getAttribute(layer, "type") === "markers")).toBe(hasHourMarks);
  });

  it.each(Object.values(HAND_COLORS))("gives $label hands an edge with a contrast ratio of 4.5", ({ color, edge }) => {
    const luminances = [color, edge].map((value) => getLuminance(value) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

describe("titleFormSchema", () => {
  it.each([
    ["   ", "Enter a title"],
    ["x".repeat(41), "Use at most 40 characters"],
  ])("refuses %j", (title, expectedMessage) => {
    expect(titleFormSchema.safeParse({ title }).error?.issues[0]?.message).toBe(expectedMessage);
  });

  it("counts an emoji as one character", () => {
    expect(titleFormSchema.safeParse({ title: "🐕".repeat(40) }).success).toBe(true);
  });

  it("replaces control characters with a space", () => {
    expect(titleFormSchema.parse({ title: "Lake\r\nside\u0000" })).toEqual({ title: "Lake side" });
  });
});
