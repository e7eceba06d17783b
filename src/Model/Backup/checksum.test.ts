import CRC32 from "crc-32";
import fc from "fast-check";
import { createZip } from "../../../test/support/faces";
import { computeNestedCrc32 } from "./checksum";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const bytesArbitrary = fc.uint8Array({ maxLength: 6000, size: "max" });

afterEach(() => jest.restoreAllMocks());

test("equals the plain CRC-32 for bytes that are not a zip", () =>
  fc.assert(
    fc.asyncProperty(bytesArbitrary, async (content) => {
      expect(await computeNestedCrc32(content)).toBe(CRC32.buf(content));
    }),
    PROPERTY_OPTIONS,
  ));

test.each(["STORE", "DEFLATE"] as const)("equals the plain CRC-32 for a zip of %s entries", (compression) =>
  fc.assert(
    fc.asyncProperty(fc.array(bytesArbitrary, { maxLength: 4 }), async (contents) => {
      const zip = await createZip(Object.fromEntries(contents.entries()), compression);
      expect(await computeNestedCrc32(zip)).toBe(CRC32.buf(zip));
    }),
    PROPERTY_OPTIONS,
  ),
);

test("does not read the data of a stored entry", async () => {
  const zip = await createZip({ "image.png": new Uint8Array(1_000_000).fill(7) }, "STORE");
  const computeCrc = jest.spyOn(CRC32, "buf");
  await computeNestedCrc32(zip);
  expect(computeCrc.mock.calls.reduce((total, [bytes]) => total + bytes.length, 0)).toBeLessThan(200);
});
