import dayjs from "dayjs";

/** "1 watch", "2 watches". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatWatchCount(count: number): string {
  return formatCount(count, "watch", "watches");
}

export function formatSize(sizeBytes: number): string {
  if (sizeBytes < 1024) return `${sizeBytes} B`;
  const kilobytes = Math.round(sizeBytes / 1024);
  if (kilobytes < 1024) return `${kilobytes} KB`;
  const megabytes = kilobytes / 1024;
  return megabytes < 1024 ? `${Number(megabytes.toFixed(1))} MB` : `${Number((megabytes / 1024).toFixed(1))} GB`;
}

/** "Today", "Yesterday" or "8 Jan 2027". */
export function formatDay(time: number): string {
  const date = dayjs(time);
  if (date.isSame(dayjs(), "day")) return "Today";
  if (date.isSame(dayjs().subtract(1, "day"), "day")) return "Yesterday";
  return date.format("D MMM YYYY");
}

/** "Today, 09:41" or "8 Jan 2027, 9:41 AM". */
export function formatDayAndTime(time: number, uses24HourClock: boolean): string {
  return `${formatDay(time)}, ${dayjs(time).format(uses24HourClock ? "HH:mm" : "h:mm A")}`;
}
