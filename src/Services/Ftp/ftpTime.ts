/** Parses the UTC time of MLSD and MDTM, YYYYMMDDHHMMSS[.sss] (RFC 3659). Returns 0 for any other text. */
export function parseFtpTime(text: string): number {
  const match = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\.\d+)?$/.exec(text);
  if (!match) return 0;
  const [, year, month, day, hour, minute, second, fraction = "0"] = match;
  const time = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  return Number.isNaN(time) ? 0 : time + Math.round(Number(fraction) * 1000);
}

/** Formats epoch milliseconds for MFMT, which takes whole seconds. */
export function formatFtpTime(time: number): string {
  return new Date(time).toISOString().replace(/\D/g, "").slice(0, 14);
}
