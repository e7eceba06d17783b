import type { WatchFace, WidgetKind } from "../Model/Collection/WatchFace";
import type { IconName } from "./AppIcon";

export const WIDGET_PRESENTATIONS: Record<WidgetKind, { label: string; icon: IconName }> = {
  date: { label: "Date", icon: "calendar-today" },
  dayDate: { label: "Day + date", icon: "calendar-today" },
  digitalTime: { label: "Digital time", icon: "clock-digital" },
  watchBattery: { label: "Watch battery", icon: "battery-70" },
  phoneBattery: { label: "Phone battery", icon: "cellphone" },
  temperature: { label: "Temperature", icon: "thermometer" },
  stopwatch: { label: "Stopwatch", icon: "timer-outline" },
  light: { label: "Light", icon: "flashlight" },
};

/** The face's widgets to list. "Day + date" stands for the date too. */
export function getListedWidgets({ widgets }: WatchFace): WidgetKind[] {
  return widgets.includes("dayDate") ? widgets.filter((kind) => kind !== "date") : widgets;
}
