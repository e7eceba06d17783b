import { screen } from "@testing-library/react-native";
import { applyScenarios, type ScenarioName } from "../../dev/scenarios";
import { pressButton, renderApp, startTool } from "../support/renderApp";

async function openPurchase(...names: ScenarioName[]) {
  const standIns = await renderApp({ prepare: (standIns) => applyScenarios(standIns, names) });
  await pressButton("Settings");
  await pressButton("Premium");
  await screen.findByRole("heading", { name: "Purchase" });
  return standIns;
}

test("highlights the tool that the user asked for", async () => {
  await renderApp();
  await startTool("Duplicates");
  await screen.findByRole("heading", { name: "Purchase" });
  expect(screen.getByRole("listitem", { selected: true })).toHaveTextContent(/Duplicates/);
});

test("unlocks premium after Buy", async () => {
  await openPurchase();
  await pressButton("Buy");
  expect(await screen.findByText("You have premium")).toBeOnTheScreen();
});

test("unlocks an earlier purchase after Restore", async () => {
  const { billing } = await openPurchase();
  billing.isPremium = true;
  await pressButton("Restore");
  expect(await screen.findByText("You have premium")).toBeOnTheScreen();
});

test("says when there is nothing to restore", async () => {
  await openPurchase();
  await pressButton("Restore");
  expect(await screen.findByText(/No earlier purchase/)).toBeOnTheScreen();
});

test("offers Buy again after a refused purchase", async () => {
  await openPurchase("purchaseRefused");
  await pressButton("Buy");
  await screen.findByText(/cancelled or declined/);
  expect(await screen.findByRole("button", { name: "Buy", disabled: false })).toBeOnTheScreen();
});

test("disables Buy while a payment is pending", async () => {
  await openPurchase("purchasePending");
  await pressButton("Buy");
  await screen.findByText(/payment is pending/);
  expect(screen.getByRole("button", { name: "Buy" })).toBeDisabled();
});

test.each([
  ["storeUnavailable", /store is unavailable/],
  ["offline", /You're offline/],
] as const)("explains the %s state before any button is pressed", async (name, expectedText) => {
  await openPurchase(name);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("stays premium offline", async () => {
  await openPurchase("premium", "offline");
  expect(screen.getByText("You have premium")).toBeOnTheScreen();
});
