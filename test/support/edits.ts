/** Applies edits without a workspace, and checks what every edit must keep. */
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import assert from "node:assert/strict";
import type { WidgetTool } from "../../src/Model/Collection/similarWidgets";
import { applyEdit, type EditRequest } from "../../src/Model/Edits/applyEdit";
import { overlapsArea } from "../../src/Model/Edits/Geometry/areas";
import { isTextLayer, measureLayers } from "../../src/Model/Edits/Geometry/layerGeometry";
import { isOrnament } from "../../src/Model/Edits/Widgets/findObstacles";
import { isWidgetLayer } from "../../src/Model/Edits/Widgets/widgetLayers";
import { getAttribute, parseDefinition, type XmlElement } from "../../src/Model/Format/definition";
import { canShow, type WatchSource } from "../../src/Model/Format/layers";

export const REMOVE_DIM: EditRequest = { name: "removeDim" };
export const HIDE_SECONDS: EditRequest = { name: "hideSeconds" };

export function requestWidget(widget: WidgetTool): EditRequest {
  return { name: "addWidget", widget };
}

export const READOUT_REQUESTS = (["date", "dayDate", "digitalTime", "batteries", "temperature"] as const).map(
  requestWidget,
);
/** The widget and display tools other than the stopwatch, which has its own checks. */
export const EDIT_REQUESTS = [...READOUT_REQUESTS, requestWidget("light"), REMOVE_DIM, HIDE_SECONDS];

/** A request that is skipped leaves the face as it is. */
export function applyEdits(watch: WatchSource, ...requests: EditRequest[]): WatchSource {
  return requests.reduce((current, request) => {
    const outcome = applyEdit(current, request);
    return outcome.status === "changed" ? { ...current, definition: parseDefinition(outcome.source) } : current;
  }, watch);
}

export function listValues({ definition }: WatchSource, name: string): string[] {
  return definition.layers.map((layer) => getAttribute(layer, name));
}

export function findLayer({ definition }: WatchSource, name: string, value: string): XmlElement {
  const layer = definition.layers.find((candidate) => getAttribute(candidate, name) === value);
  assert.ok(layer, `No layer has ${name}="${value}"`);
  return layer;
}

export function assertWellFormed({ definition }: WatchSource): void {
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(definition.source, "text/xml");
}

const ADDED_LAYER = /\r?\n *<Layer name="(Watchroll: [^"]*|Light|Light switch)" [^>]*\/>/g;
const DIM_TEST = /\{(abss|abright)\}/i;

/** The layers that show in bright mode, without the attributes that only dim mode reads. */
function listBrightLayers({ definition }: WatchSource): string[] {
  return definition.layers
    .filter((layer) => getAttribute(layer, "display").includes("b"))
    .map((layer) => layer.startTag.replace(/ (display|color_dim|effects_dim)="[^"]*"/g, ""));
}

/** A widget only adds layers. A display tool leaves bright mode as it is, apart from the source of its dim tests. */
export function assertNothingElseChanged(before: WatchSource, after: WatchSource, request: EditRequest): void {
  if (request.name === "addWidget") {
    assert.equal(after.definition.source.replace(ADDED_LAYER, ""), before.definition.source.replace(ADDED_LAYER, ""));
    return;
  }
  const [expected, actual] = [listBrightLayers(before), listBrightLayers(after)];
  const isComparable = (_: string, index: number): boolean => !DIM_TEST.test(expected[index] ?? "");
  assert.deepEqual(actual.filter(isComparable), expected.filter(isComparable));
  assert.equal(after.definition.root.startTag, before.definition.root.startTag);
}

/** The rim of each added widget, which is its lowest and largest layer. */
export function listWidgetRims({ definition }: WatchSource): XmlElement[] {
  const layers = definition.layers.filter(isWidgetLayer);
  return layers.filter((layer, index) => layer.attributes.get("name") !== layers[index - 1]?.attributes.get("name"));
}

export function assertWidgetsAreClear(watch: WatchSource): void {
  const texts = watch.definition.layers.filter(
    (layer) => isTextLayer(layer) && canShow(layer) && !isWidgetLayer(layer),
  );
  const rims = measureLayers(watch, listWidgetRims(watch));
  const obstacles = [...rims, ...measureLayers(watch, texts).filter((extent) => !isOrnament(extent))];
  for (const rim of rims) {
    const covered = obstacles.find(
      (obstacle) =>
        obstacle !== rim && obstacle.areas.some((area) => rim.areas.some((rimArea) => overlapsArea(area, rimArea))),
    );
    assert.equal(covered?.layer.startTag, undefined, `${rim.layer.startTag} covers ${covered?.layer.startTag}`);
  }
}
