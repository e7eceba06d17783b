import { SECOND_TAGS } from "../Format/dataTags";
import type { SecondsFinder } from "./SecondsFinder";

const SECOND_TAG = String.raw`\{(?:${[...SECOND_TAGS].join("|")})\}`;
/** `:{dsz}` or ` {ds}.{dssz}s`, in a plain text or inside a Lua string. */
const PASTED_SECONDS = new RegExp(String.raw`\s*[:.,·-]?\s*${SECOND_TAG}(?:s(?:ec)?\b)?`, "gi");
/** `..':'..{ds}` in a Lua expression. */
const CONCATENATED_SECONDS = new RegExp(String.raw`(?:\.\.\s*['"][:. ]['"]\s*)?\.\.\s*${SECOND_TAG}`, "gi");
/** Group 1 is the text after the two-digit seconds of a time. */
const PADDED_SECONDS = /\d[:.]\d\d[:.]\d\d(\D*)$/;
const PADDED_SECONDS_LENGTH = ":00".length;

/** For seconds that `string.format` or the script writes: cuts them out of the finished text. */
function cutPaddedSeconds(source: string, value: string): string | null {
  const suffix = PADDED_SECONDS.exec(value)?.[1];
  if (suffix === undefined || source.includes("--")) return null;
  // Lua counts bytes on some platforms and characters on others. They agree only for ASCII.
  if (/[^ -~]/.test(suffix)) return null;
  const head = `string.sub(${source},1,-${suffix.length + PADDED_SECONDS_LENGTH + 1})`;
  return suffix === "" ? head : `${head}..string.sub(${source},-${suffix.length})`;
}

/** Whether `shortText` is `text` with one run of characters removed. */
function isShortenedText(shortText: string, text: string): boolean {
  let prefixLength = 0;
  while (prefixLength < shortText.length && shortText[prefixLength] === text[prefixLength]) prefixLength++;
  return shortText !== "" && shortText.length < text.length && text.endsWith(shortText.slice(prefixLength));
}

/** A text attribute that shows everything that `source` shows except the seconds, or null if none is found. */
export function removeSecondsFromText(source: string, finder: SecondsFinder): string | null {
  const [value = ""] = finder.sampleText(source);
  const isCorrect = (candidate: string | null): boolean =>
    candidate !== null &&
    !finder.showsSeconds(candidate) &&
    isShortenedText(finder.sampleText(candidate)[0] ?? "", value);
  const candidates = [
    source.replace(PASTED_SECONDS, ""),
    source.replace(CONCATENATED_SECONDS, ""),
    cutPaddedSeconds(source, value),
  ];
  return candidates.find(isCorrect) ?? null;
}
