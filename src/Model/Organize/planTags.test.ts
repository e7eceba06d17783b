import { PROTECTED_ROOT } from "../../../test/support/faces";
import { createWorkspace, runOperation } from "../../../test/support/workspace";
import { createTagPlanner } from "./planTags";
import { cycleCoverage, getCoverage, listTagChoices, NO_TAG_CHANGES, type TagChoice } from "./tagChoices";

const LONG_TAG = "written in the host app by hand";

describe("createTagPlanner", () => {
  test("refuses an invalid tag before anything is planned", () => {
    expect(() => createTagPlanner({ addedTags: ["a]b"] })).toThrow("A tag can't contain [ or ]");
  });

  test("refuses a request without a tag", () => {
    expect(() => createTagPlanner({ removedTags: [" "] })).toThrow("Choose a tag to add or remove");
  });

  test("tags a protected face whose title is readable", async () => {
    const { workspace } = await createWorkspace([{ title: "Locked", root: PROTECTED_ROOT }]);
    await runOperation(workspace, createTagPlanner({ addedTags: [" blue "] }));
    expect(workspace.index.getFace("u1.xml")).toMatchObject({ title: "Locked [blue]", protected: true });
  });

  test("skips a protected face whose definition is encrypted", async () => {
    const { workspace, host } = await createWorkspace();
    await host.write("watches/u1.pxml", Uint8Array.of(200, 1, 2));
    const { skipped } = await runOperation(workspace, createTagPlanner({ addedTags: ["blue"] }), ["u1.pxml"]);
    expect(skipped).toMatchObject([{ reason: "protected" }]);
  });

  test("removes a tag that is too long to add", async () => {
    const { workspace } = await createWorkspace([{ title: `Diver [${LONG_TAG}]` }]);
    await runOperation(workspace, createTagPlanner({ removedTags: [LONG_TAG] }));
    expect(workspace.index.getFace("u1.xml")?.title).toBe("Diver");
  });
});

describe("tag choices", () => {
  function listCoverageCycle(choice: TagChoice): string[] {
    let changes = NO_TAG_CHANGES;
    return [1, 2, 3].map(() => getCoverage(choice, (changes = cycleCoverage(choice, changes))));
  }

  test("tell whether all, some or none of the selection has each tag", async () => {
    const titles = ["A [blue] [sport]", "B [Blue]", "C [dress]"];
    const faces = (await createWorkspace(titles.map((title) => ({ title })))).workspace.index.getFaces();
    expect(listTagChoices(faces, faces.slice(0, 2))).toMatchObject([
      { tag: "blue", initialCoverage: "all" },
      { tag: "sport", initialCoverage: "some" },
      { tag: "dress", initialCoverage: "none" },
    ]);
  });

  test.each([
    ["some", ["all", "none", "some"]],
    ["all", ["none", "all", "none"]],
    ["none", ["all", "none", "all"]],
  ] as const)("cycle from %s through %j", (initialCoverage, expectedCycle) => {
    expect(listCoverageCycle({ tag: "blue", watchCount: 1, initialCoverage })).toEqual(expectedCycle);
  });

  test("never spread a tag that breaks the rules", () => {
    expect(listCoverageCycle({ tag: LONG_TAG, watchCount: 1, initialCoverage: "some" })).not.toContain("all");
  });
});
