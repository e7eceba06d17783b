import { screen } from "@testing-library/react-native";
import { confirmOperation, renderApp, selectWatches, startTool } from "./support/renderApp";

test("adds stopwatch hands to the selected watches", async () => {
  await renderApp({ faces: [{ title: "Diver" }, { title: "Pilot" }] });
  await selectWatches("Diver", "Pilot");
  await startTool("Stopwatch");
  await confirmOperation("Update 2");
  expect(await screen.findByText("2 updated")).toBeOnTheScreen();
});
