/** The production entry point: the app on the phone's own services. */
import { registerRootComponent } from "expo";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./src/App";
import { createDeviceServices } from "./src/Device/createDeviceServices";
import { HOST_DIRECTORY_NAME } from "./src/Model/Format/hostLayout";

void preventAutoHideAsync();
const services = createDeviceServices(HOST_DIRECTORY_NAME);

registerRootComponent(() => createElement(App, { services, onReady: hideSplashScreen }));
