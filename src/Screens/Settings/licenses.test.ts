import fs from "node:fs";
import path from "node:path";
import { dependencies } from "../../../package.json";
import { LICENSE_GROUPS } from "./licenses";

/** The licences that apply: every operand of an AND, and the first of an OR. */
function readLicenseIds(packageName: string): string[] {
  const manifestPath = path.join(__dirname, "../../../node_modules", packageName, "package.json");
  const { license } = JSON.parse(fs.readFileSync(manifestPath, "utf8")) as { license: string };
  return license.replace(/ OR .*|[()]/g, "").split(" AND ");
}

test("lists exactly the app's dependencies, each under the licence that its package declares", () => {
  const expectedEntries = Object.keys(dependencies).flatMap((packageName) =>
    readLicenseIds(packageName).map((id) => `${packageName.replace(/^expo-.*/, "expo")}: ${id}`),
  );
  const listedEntries = LICENSE_GROUPS.flatMap(({ id, packageNames }) => packageNames.map((name) => `${name}: ${id}`));
  expect(new Set(listedEntries)).toEqual(new Set(expectedEntries));
});
