/** The Android entry point on stand-ins. The development build loads it in place of the production entry. */
import { registerRootComponent } from "expo";
import { createElement, Suspense, use, type ReactElement } from "react";
import { App } from "../../src/App";
import { createPhoneStandIns } from "./createPhoneStandIns";

/** `EXPO_PUBLIC_SCENARIO=premium,empty npm run dev:android` starts the app in those scenarios. */
const scenarioList: string = process.env.EXPO_PUBLIC_SCENARIO ?? "";
const standInsPromise = createPhoneStandIns(scenarioList.split(",").filter(Boolean));

function PhoneApp(): ReactElement {
  return createElement(App, { services: use(standInsPromise).services });
}

registerRootComponent(() => createElement(Suspense, null, createElement(PhoneApp)));
