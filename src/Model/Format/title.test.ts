import { parseTitle } from "./title";

test.each([
  ["Diver", "Diver", []],
  ["Diver [blue] [deep sea]", "Diver", ["blue", "deep sea"]],
  ["Diver[blue][🙂] ", "Diver", ["blue", "🙂"]],
  ["Mk [II] Diver [blue]", "Mk [II] Diver", ["blue"]],
  ["Diver [Blue] [blue]", "Diver", ["Blue"]],
  ["Diver []", "Diver []", []],
  ["Diver [a]b]", "Diver [a]b]", []],
  ["[blue]", "", ["blue"]],
])("splits %j into the name %j and the tags %j", (title, name, tags) => {
  expect(parseTitle(title)).toEqual({ name, tags });
});
