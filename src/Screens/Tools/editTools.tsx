import { createEditRequest } from "./editRequests";
import type { Tool } from "./Tool";

export const DISPLAY_TOOLS: Tool[] = [];

export const WIDGET_TOOLS: Tool[] = [
  {
    label: "Stopwatch",
    icon: "timer-outline",
    start: ({ stores, watchIds }) =>
      stores.operation
        .getState()
        .start(createEditRequest({ name: "addWidget", widget: "stopwatch" }, watchIds, "Add stopwatch hands to")),
  },
];
