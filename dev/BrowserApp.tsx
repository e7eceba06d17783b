import { use, type ReactElement } from "react";
import { App } from "../src/App";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { DesktopPreview } from "./panel/DesktopPreview";
import { readScenarioNames } from "./panel/scenarioUrl";
import { listenForServerState } from "./panel/serverControl";
import { applyScenarios } from "./scenarios";
import type { StandIns } from "./standIns/createStandIns";

/** The frame and the panel need this much room. A narrower window, as inside the frame, shows the app alone. */
const MIN_DESKTOP_WIDTH = 840;

async function prepareStandIns(): Promise<StandIns> {
  const [standIns, response] = await Promise.all([createBrowserStandIns(), fetch("/samples.zip")]);
  await applyScenarios(standIns, readScenarioNames(), new Uint8Array(await response.arrayBuffer()));
  listenForServerState(standIns.ftpServer);
  return standIns;
}

// Decided once, so that resizing the window does not restart the app.
const standInsPromise = window.innerWidth < MIN_DESKTOP_WIDTH ? prepareStandIns() : null;

export default function BrowserApp(): ReactElement {
  return standInsPromise ? <App services={use(standInsPromise).services} /> : <DesktopPreview />;
}
