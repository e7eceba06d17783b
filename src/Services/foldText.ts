export function isAscii(text: string): boolean {
  return !/[\u0080-\uFFFF]/.test(text);
}

/** Equal for texts that differ only in case or in how accents are composed. ASCII skips the slower normalization. */
export function foldText(text: string): string {
  return (isAscii(text) ? text : text.normalize("NFC")).toLowerCase();
}
