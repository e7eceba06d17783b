import type { ExternalDirectory } from "../../../modules/watchroll-files/NativeFiles";
import { chooseDocumentsDirectory } from "./chooseDocumentsDirectory";

const PRIMARY = { path: "/primary", isRemovable: false, isEmpty: true };
const SD_CARD = { path: "/card", isRemovable: true, isEmpty: true };

function chooseAmong(...externalFiles: ExternalDirectory[]): string {
  return chooseDocumentsDirectory({ externalFiles, internalFiles: "/internal" });
}

it("chooses the SD card on a first start", () => {
  expect(chooseAmong(PRIMARY, SD_CARD)).toBe("/card");
});

it("chooses the primary volume when there is no SD card", () => {
  expect(chooseAmong(PRIMARY)).toBe("/primary");
});

it("keeps the primary volume that holds files when a card is inserted", () => {
  expect(chooseAmong({ ...PRIMARY, isEmpty: false }, SD_CARD)).toBe("/primary");
});

it("returns to a card that holds files when it is inserted again", () => {
  expect(chooseAmong({ ...PRIMARY, isEmpty: false }, { ...SD_CARD, isEmpty: false })).toBe("/card");
});

it("chooses the internal directory when no volume is mounted", () => {
  expect(chooseAmong()).toBe("/internal");
});
