/** The scenarios live in the address, as in `?scenario=premium,empty`, so that a reload or a link keeps them. */

export function readScenarioNames(): string[] {
  return new URLSearchParams(window.location.search).get("scenario")?.split(",").filter(Boolean) ?? [];
}

export function createScenarioUrl(names: string[]): string {
  return `/?scenario=${names.join(",")}`;
}
