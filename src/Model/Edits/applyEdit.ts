/** The table of edits. A new edit is one pure function and one row. */
import { detectWidgets } from "../Collection/detectWidgets";
import { findSimilarWidget, type WidgetTool } from "../Collection/similarWidgets";
import type { WatchSource } from "../Format/layers";
import { addStopwatch } from "./addStopwatch";
import { createSkip, type Edit, type EditOutcome } from "./Edit";
import { editTags, getTagEditLabel, type TagChanges } from "./editTags";
import { hideSeconds } from "./hideSeconds";
import { removeDim } from "./removeDim";
import { addLight } from "./Widgets/addLight";
import { addBatteries, addDate, addDayDate, addDigitalTime, addTemperature } from "./Widgets/readouts";
import type { WidgetOptions } from "./Widgets/readouts";

/** An edit with its options. The journal stores it as JSON, to apply it again after the host app overwrote it. */
export type EditRequest =
  | ({ name: "addWidget"; widget: WidgetTool } & WidgetOptions)
  | { name: "removeDim" }
  | { name: "hideSeconds" }
  | ({ name: "editTags" } & TagChanges);

interface EditRow {
  /** The name of the edit in History. */
  label: string;
  apply: Edit;
  isAllowedOnProtected?: boolean;
  usesWidgetFont?: boolean;
}

type WidgetRow = Omit<EditRow, "apply"> & { add(watch: WatchSource, options: WidgetOptions): EditOutcome };

const WIDGET_ROWS: Record<WidgetTool, WidgetRow> = {
  light: { label: "Add light", add: addLight },
  stopwatch: { label: "Add stopwatch hands", add: addStopwatch },
  date: { label: "Add date", add: addDate, usesWidgetFont: true },
  dayDate: { label: "Add day + date", add: addDayDate, usesWidgetFont: true },
  digitalTime: { label: "Add digital time", add: addDigitalTime, usesWidgetFont: true },
  batteries: { label: "Add batteries", add: addBatteries, usesWidgetFont: true },
  temperature: { label: "Add temperature", add: addTemperature, usesWidgetFont: true },
};

function addWidget(watch: WatchSource, widget: WidgetTool, options: WidgetOptions): EditOutcome {
  const similarWidgetCause = findSimilarWidget(detectWidgets(watch), widget);
  return similarWidgetCause ? createSkip("hasSimilar", similarWidgetCause) : WIDGET_ROWS[widget].add(watch, options);
}

export function getEditRow(request: EditRequest): EditRow {
  switch (request.name) {
    case "addWidget":
      return { ...WIDGET_ROWS[request.widget], apply: (watch) => addWidget(watch, request.widget, request) };
    case "removeDim":
      return { label: "Remove dim", apply: removeDim };
    case "hideSeconds":
      return { label: "Hide seconds in dim", apply: hideSeconds };
    case "editTags":
      return {
        label: getTagEditLabel(request),
        apply: (watch) => editTags(watch, request),
        isAllowedOnProtected: true,
      };
  }
}

export function applyEdit(watch: WatchSource, request: EditRequest): EditOutcome {
  return getEditRow(request).apply(watch);
}
