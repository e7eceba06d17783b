/** Parsers for one line of a directory listing. Each returns null for a line that it does not understand. */
import type { FileEntry } from "../FileStorage";
import { parseFtpTime } from "./ftpTime";

export interface ListedEntry extends FileEntry {
  /** False when LIST shows that the owner has no read permission. */
  isReadable: boolean;
}

const MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const DAY_MS = 24 * 60 * 60 * 1000;

/** Type and permissions, owner columns, size, "Jan 10 08:33" or "Jan 10 2024" or "2024-01-10 08:33", name. */
const UNIX_LINE =
  /^([-dlbcps])([-r])[-\w]{8}\S*\s.*?(\d+)\s+([^\d\s]\S*\s+\d\d?|\d{4}-\d\d-\d\d)\s+(\d\d?:\d\d|\d{4}) ([^]+)$/;
/** "01-10-24  08:33AM", "<DIR>" or size, name. */
const DOS_LINE = /^(\d\d)-(\d\d)-(\d{2,4})\s+(\d\d):(\d\d)\s?([AP]M)?\s+(<DIR>|\d+)\s+([^]+)$/;

/** Parses "type=file;size=3;modify=20240110083300; name" (RFC 3659). The directory and its parent are named ".". */
export function parseMlsdLine(line: string): ListedEntry | null {
  const separatorIndex = line.indexOf("; ");
  const facts = `;${line.slice(0, separatorIndex + 1).toLowerCase()}`;
  const type = /;type=([^;]+)/.exec(facts)?.[1];
  if (type === undefined) return null;
  return {
    name: type === "cdir" || type === "pdir" ? "." : line.slice(separatorIndex + 2),
    isDirectory: type.endsWith("dir"),
    sizeBytes: Number(/;size=(\d+)/.exec(facts)?.[1] ?? 0),
    modifiedAt: parseFtpTime(/;modify=([^;]+)/.exec(facts)?.[1] ?? ""),
    isReadable: true,
  };
}

/** LIST gives the server's local time. The server runs on this phone, so that is the local time here. */
function parseUnixTime(date: string, timeOrYear: string, now: number): number {
  if (/^\d/.test(date)) return new Date(`${date}T${timeOrYear.padStart(5, "0")}`).getTime() || 0;
  const [monthName = "", day] = date.toLowerCase().split(/\s+/);
  const monthIndex = MONTH_NAMES.indexOf(monthName);
  if (monthIndex < 0) return 0;
  if (!timeOrYear.includes(":")) return new Date(Number(timeOrYear), monthIndex, Number(day)).getTime();

  // A recent date has no year. It is the latest such date that is not in the future.
  const [hour, minute] = timeOrYear.split(":").map(Number);
  const getTime = (year: number): number => new Date(year, monthIndex, Number(day), hour, minute).getTime();
  const latestYear = new Date(now + DAY_MS).getFullYear();
  return getTime(latestYear) > now + DAY_MS ? getTime(latestYear - 1) : getTime(latestYear);
}

function parseUnixLine(line: string, now: number): ListedEntry | null {
  const [, type, readFlag, size, date = "", timeOrYear = "", name] = UNIX_LINE.exec(line) ?? [];
  if (name === undefined) return null;
  return {
    name: type === "l" ? name.replace(/ -> .*$/, "") : name,
    isDirectory: type === "d",
    sizeBytes: Number(size),
    modifiedAt: parseUnixTime(date, timeOrYear, now),
    isReadable: readFlag === "r",
  };
}

function parseDosLine(line: string): ListedEntry | null {
  const [, month, day, year, hour, minute, period, size, name] = DOS_LINE.exec(line) ?? [];
  if (name === undefined) return null;
  const fullYear = Number(year) < 70 ? Number(year) + 2000 : Number(year);
  const hourOfDay = period ? (Number(hour) % 12) + (period === "PM" ? 12 : 0) : Number(hour);
  return {
    name,
    isDirectory: size === "<DIR>",
    sizeBytes: Number(size) || 0,
    modifiedAt: new Date(fullYear, Number(month) - 1, Number(day), hourOfDay, Number(minute)).getTime(),
    isReadable: true,
  };
}

export function parseListLine(line: string, now = Date.now()): ListedEntry | null {
  return parseUnixLine(line, now) ?? parseDosLine(line);
}
