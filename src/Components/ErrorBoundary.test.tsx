import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "./ErrorBoundary";

afterEach(() => jest.restoreAllMocks());

test("offers a way back from a screen that throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error("render failed");
    return <Text>My Watches</Text>;
  }
  render(
    <ErrorBoundary onReset={() => (isBroken = false)}>
      <Screen />
    </ErrorBoundary>,
  );
  fireEvent.press(await screen.findByRole("button", { name: "Back to My Watches" }));
  expect(screen.getByText("My Watches")).toBeOnTheScreen();
});
