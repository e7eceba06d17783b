/** The browser entry point: the real app, with stand-ins for the phone and the network. */
import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";

// CanvasKit must be loaded before any module that imports Skia is evaluated.
const BrowserApp = lazy(async () => {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import("./BrowserApp");
});

registerRootComponent(() => createElement(Suspense, null, createElement(BrowserApp)));
