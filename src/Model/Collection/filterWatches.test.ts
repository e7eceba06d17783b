import { createTextLayer, PROTECTED_ROOT } from "../../../test/support/faces";
import { createWorkspace } from "../../../test/support/workspace";
import { countTags, EMPTY_FILTER, filterWatches } from "./filterWatches";

let faces;
beforeAll(async () => {
  const { workspace } = await createWorkspace([
    { title: "Café Racer [sport]" },
    { title: "Blue Diver [Sport] [blue]", layers: [createTextLayer("{dd}")] },
    { title: "100% (Pilot)", root: PROTECTED_ROOT },
  ]);
  faces = workspace.index.getFaces();
});

test.each([
  ["ignores case and accents", { query: "CAFE" }, ["Café Racer"]],
  ["finds words in any order", { query: " diver  blue" }, ["Blue Diver"]],
  ["searches tags", { query: "sport" }, ["Café Racer", "Blue Diver"]],
  ["takes pattern characters as text", { query: "% (" }, ["100% (Pilot)"]],
  ["matches a tag in any case", { tag: "SPORT" }, ["Café Racer", "Blue Diver"]],
  ["keeps the editable faces that lack a widget", { missingWidget: "date" }, ["Café Racer"]],
])("%s", (_, filter, names) => {
  expect(filterWatches(faces, { ...EMPTY_FILTER, ...filter }).map((face) => face.name)).toEqual(names);
});

test("counts tags regardless of case, most used first", () => {
  expect(countTags(faces)).toEqual([
    { tag: "sport", watchCount: 2 },
    { tag: "blue", watchCount: 1 },
  ]);
});
