import type { IconName } from "../../Components/AppIcon";
import { WIDGET_PRESENTATIONS } from "../../Components/widgetPresentation";
import type { MissingWidget } from "../../Model/Collection/filterWatches";
import type { WidgetTool } from "../../Model/Collection/similarWidgets";
import type { EditRequest } from "../../Model/Edits/applyEdit";
import { DateOptionsDialog } from "./DateOptionsDialog";
import { createEditRequest } from "./editRequests";
import type { Tool, ToolContext } from "./Tool";

/** The Confirm dialog's question, and what the user needs to know to use the result. */
const WIDGET_WORDINGS: Record<WidgetTool, { question: string; message?: string }> = {
  light: {
    question: "Add a light to",
    message: "Tap the centre of the watch to turn it on, and anywhere to turn it off.",
  },
  stopwatch: { question: "Add stopwatch hands to" },
  date: { question: "Add the date to" },
  dayDate: { question: "Add day + date to" },
  digitalTime: { question: "Add digital time to" },
  batteries: { question: "Add batteries to" },
  temperature: {
    question: "Add the temperature to",
    message: "You can change the unit in Settings before you add it.",
  },
};

function startEdit({ stores, watchIds }: ToolContext, edit: EditRequest, question: string, message?: string): void {
  const request = createEditRequest(edit, watchIds, question);
  const confirmation = request.confirmation && { ...request.confirmation, getMessage: () => message ?? null };
  stores.operation.getState().start({ ...request, confirmation });
}

function startWidgetEdit(context: ToolContext, widget: WidgetTool): void {
  const { settings, services } = context.stores;
  const options = { temperatureUnit: settings.getState().temperatureUnit, uses24HourClock: services.uses24HourClock() };
  const { question, message } = WIDGET_WORDINGS[widget];
  startEdit(context, { name: "addWidget", widget, ...options }, question, message);
}

function createWidgetTool(widget: WidgetTool, presentation: { label: string; icon: IconName }): Tool {
  return { ...presentation, start: (context) => startWidgetEdit(context, widget) };
}

export const DISPLAY_TOOLS: Tool[] = [
  {
    label: "Remove dim",
    icon: "brightness-7",
    start: (context) =>
      startEdit(
        context,
        { name: "removeDim" },
        "Remove dim from",
        "Dim mode will look like bright mode, which uses more battery.",
      ),
  },
  {
    label: "Hide seconds in dim",
    icon: "timer-off-outline",
    start: (context) => startEdit(context, { name: "hideSeconds" }, "Hide seconds in dim on"),
  },
];

const DATE_TOOL: Tool = {
  ...WIDGET_PRESENTATIONS.date,
  start: (context) =>
    context.stores.overlay
      .getState()
      .showDialog(<DateOptionsDialog onChoose={(widget) => startWidgetEdit(context, widget)} />),
};

/** In the order of the Tools sheet. The date tool asks whether to add the day too. */
export const TOOLS_BY_WIDGET = {
  light: createWidgetTool("light", WIDGET_PRESENTATIONS.light),
  stopwatch: createWidgetTool("stopwatch", WIDGET_PRESENTATIONS.stopwatch),
  date: DATE_TOOL,
  digitalTime: createWidgetTool("digitalTime", WIDGET_PRESENTATIONS.digitalTime),
  batteries: createWidgetTool("batteries", { label: "Batteries", icon: WIDGET_PRESENTATIONS.watchBattery.icon }),
  temperature: createWidgetTool("temperature", WIDGET_PRESENTATIONS.temperature),
} satisfies Record<MissingWidget, Tool>;
