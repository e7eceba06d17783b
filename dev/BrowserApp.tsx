import { use, type ReactElement } from "react";
import { App } from "../src/App";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { applyScenarios } from "./scenarios";

/** `?scenario=premium,empty` starts the app in those scenarios. */
const standInsPromise = createBrowserStandIns().then(async (standIns) => {
  await applyScenarios(standIns, new URLSearchParams(window.location.search).get("scenario")?.split(",") ?? []);
  return standIns;
});

export default function BrowserApp(): ReactElement {
  return <App services={use(standInsPromise).services} />;
}
