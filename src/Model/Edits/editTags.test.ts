import fc from "fast-check";
import { createDefinitionSource } from "../../../test/support/faces";
import { getTitle, parseDefinition } from "../Format/definition";
import { parseTitle } from "../Format/title";
import { editTags, TAG_SCHEMA, type TagChanges } from "./editTags";

const TEN_TAGS = Array.from({ length: 10 }, (_, index) => `[t${index}]`).join(" ");

function applyTags(title: string, changes: Partial<TagChanges>) {
  const definition = parseDefinition(createDefinitionSource({ title }));
  return editTags({ definition, script: "" }, { addedTags: [], removedTags: [], ...changes });
}

function getEditedTitle(title: string, changes: Partial<TagChanges>): string {
  const outcome = applyTags(title, changes);
  return outcome.status === "changed" ? getTitle(parseDefinition(outcome.source)) : title;
}

describe("editTags", () => {
  test("appends a tag after the existing ones", () => {
    expect(getEditedTitle("Diver [sport]", { addedTags: ["blue"] })).toBe("Diver [sport] [blue]");
  });

  test("strips the bracket of a removed tag, whatever its case", () => {
    expect(getEditedTitle("Diver [Blue] [sport]", { removedTags: ["blue"] })).toBe("Diver [sport]");
  });

  test("leaves brackets inside the name alone", () => {
    expect(getEditedTitle("The [blue] Diver [blue]", { removedTags: ["blue"] })).toBe("The [blue] Diver");
  });

  test("skips a watch that has the tag in another case", () => {
    expect(applyTags("Diver [Blue]", { addedTags: ["BLUE"] })).toMatchObject({ cause: "Already has this tag" });
  });

  test("adds a tag once when it is given twice", () => {
    expect(getEditedTitle("Diver", { addedTags: ["blue", "Blue"] })).toBe("Diver [blue]");
  });

  test("skips a watch that would hold 11 tags", () => {
    expect(applyTags(`Diver ${TEN_TAGS}`, { addedTags: ["blue"] })).toEqual({
      status: "skipped",
      reason: "notApplicable",
      cause: "A watch holds at most 10 tags",
    });
  });

  test("swaps a tag on a watch at the limit", () => {
    expect(getEditedTitle(`Diver ${TEN_TAGS}`, { addedTags: ["blue"], removedTags: ["t0"] })).toMatch(/\[blue\]$/);
  });

  test("removes a tag from a watch that is over the limit", () => {
    expect(getEditedTitle(`Diver ${TEN_TAGS} [a] [b]`, { removedTags: ["b"] })).toBe(`Diver ${TEN_TAGS} [a]`);
  });
});

describe("TAG_SCHEMA", () => {
  test.each(["a", "a".repeat(20), "🙂".repeat(20), `R&D <"x">`, "two words"])("accepts %s", (tag) => {
    expect(TAG_SCHEMA.parse(tag)).toBe(tag);
  });

  test.each(["", "   ", "a".repeat(21), "[a", "a]", "a\nb", "a\u0000b", "a\ud800", "a\uffff"])("refuses %j", (tag) => {
    expect(TAG_SCHEMA.safeParse(tag).success).toBe(false);
  });
});

describe("for any valid tag", () => {
  const characters = fc.oneof(
    fc.constantFrom(..."&<>\"' $"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  );
  const arbitraryTag = fc
    .string({ unit: characters, minLength: 1, maxLength: 20 })
    .filter((tag) => TAG_SCHEMA.safeParse(tag).success)
    .map((tag) => TAG_SCHEMA.parse(tag));
  const arbitraryTitle = fc.constantFrom("", "Diver", "R&D <1>", "Half [open", "Empty []", "Café [winter season]");
  const assertProperty = (check: (title: string, tag: string) => void): void =>
    fc.assert(fc.property(arbitraryTitle, arbitraryTag, check), { seed: 4 });

  test("the tag reads back as it was typed", () => {
    assertProperty((title, tag) => expect(parseTitle(getEditedTitle(title, { addedTags: [tag] })).tags).toContain(tag));
  });

  test("only the title changes", () => {
    assertProperty((title, tag) => {
      const expectedSource = createDefinitionSource({ title: `${title} [${tag}]`.trim() });
      expect(applyTags(title, { addedTags: [tag] })).toMatchObject({ source: expectedSource });
    });
  });

  test("a second run changes nothing", () => {
    assertProperty((title, tag) => {
      expect(applyTags(getEditedTitle(title, { addedTags: [tag] }), { addedTags: [tag] }).status).toBe("skipped");
    });
  });

  test("removing it restores the title", () => {
    assertProperty((title, tag) => {
      expect(getEditedTitle(getEditedTitle(title, { addedTags: [tag] }), { removedTags: [tag] })).toBe(title);
    });
  });
});
