import { parseListLine, parseMlsdLine } from "./listingFormats";

const NOW = new Date(2025, 0, 10, 12, 0).getTime();

describe("parseMlsdLine", () => {
  it.each([
    ["Size=12;Modify=20240131083305.250;Type=file; a.png", "a.png", Date.UTC(2024, 0, 31, 8, 33, 5, 250)],
    ["Type=file;Size=12;Modify=20240131083305;Perm=rw; a.png", "a.png", Date.UTC(2024, 0, 31, 8, 33, 5)],
    ["size=12;type=file;  a; type=dir; size=3", " a; type=dir; size=3", 0],
  ])("parses the file line %j", (line, name, modifiedAt) => {
    expect(parseMlsdLine(line)).toMatchObject({ name, isDirectory: false, sizeBytes: 12, modifiedAt });
  });

  it("names the listed directory itself with a dot", () => {
    expect(parseMlsdLine("type=cdir;modify=20240131083305; /face")?.name).toBe(".");
  });

  it.each(["a.png", "size=12; a.png", "size=12;type=fi"])("returns null for %j", (line) => {
    expect(parseMlsdLine(line)).toBeNull();
  });
});

describe("parseListLine", () => {
  it.each([
    ["-rw-------   1 user group           12 Jan  9 08:33 a.png", "a.png", new Date(2025, 0, 9, 8, 33)],
    ["-rw-r--r-- 1 owner group 12 Dec 31 23:59 a.png", "a.png", new Date(2024, 11, 31, 23, 59)],
    ["-rw-r--r-- 1 owner group 12 Mar 05  2020  two  spaces", " two  spaces", new Date(2020, 2, 5)],
    ["-rw-r--r--+ 1 1000 1000 12 Mar 05 2020 3 Jan 1 2001 b", "3 Jan 1 2001 b", new Date(2020, 2, 5)],
    ["-rw-rw---- 1 u0_a12 sdcard_rw 12 2024-01-31 08:33 a.png", "a.png", new Date(2024, 0, 31, 8, 33)],
    ["-rw-r--r-- 1 owner group 12 janv. 31 08:33 a.png", "a.png", new Date(0)],
    ["-rw-r--r-- 1 owner group 12 Mar 05  2020 a -> b", "a -> b", new Date(2020, 2, 5)],
    ["lrwxrwxrwx 1 root root 12 Mar 05  2020 link -> /storage", "link", new Date(2020, 2, 5)],
    ["01-31-24  12:05AM                   12 a b.png", "a b.png", new Date(2024, 0, 31, 0, 5)],
  ])("parses the file line %j", (line, name, time) => {
    const expected = { name, isDirectory: false, sizeBytes: 12, modifiedAt: time.getTime() };
    expect(parseListLine(line, NOW)).toMatchObject(expected);
  });

  it.each(["drwx------   3 user group 0 Jan  9 08:33 images", "01-31-24  01:05PM       <DIR>          images"])(
    "parses the directory line %j",
    (line) => {
      expect(parseListLine(line, NOW)).toMatchObject({ name: "images", isDirectory: true });
    },
  );

  it.each(["a.png", "ls: images: Permission denied", "-rw-r--r-- 1 owner group 12 Jan"])(
    "returns null for %j",
    (line) => {
      expect(parseListLine(line, NOW)).toBeNull();
    },
  );
});
