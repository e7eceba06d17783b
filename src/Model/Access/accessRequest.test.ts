import { accessRequestSchema, DEFAULT_FIELDS } from "./accessRequest";

function parseFtpFields(fields: Partial<typeof DEFAULT_FIELDS>) {
  return accessRequestSchema.safeParse({ ...DEFAULT_FIELDS, mode: "ftp", user: "watch", ...fields });
}

function getInvalidFields(fields: Partial<typeof DEFAULT_FIELDS>) {
  return parseFtpFields(fields).error?.issues.map((issue) => issue.path[0]) ?? [];
}

test("defaults to this phone and port 2121", () => {
  expect(parseFtpFields({}).data).toMatchObject({ host: "127.0.0.1", port: 2121 });
});

test.each(["1", "65535", " 21 "])("accepts port %j", (port) => {
  expect(parseFtpFields({ port }).data?.port).toBe(Number(port));
});

test.each(["", "0", "65536", "-1", "21.5", "1e3", "ftp"])("refuses port %j", (port) => {
  expect(new Set(getInvalidFields({ port }))).toEqual(new Set(["port"]));
});

test.each(["localhost", "192.168.1.20", "::1"])("accepts host %j", (host) => {
  expect(getInvalidFields({ host })).toEqual([]);
});

test.each(["", "ftp://127.0.0.1", "127.0.0.1:2121", "my phone"])("refuses host %j with an example", (host) => {
  expect(parseFtpFields({ host }).error?.issues[0]?.message).toBe("Enter an address such as 127.0.0.1");
});

test.each(["user", "password", "basePath"])("refuses a line break in %s", (field) => {
  expect(getInvalidFields({ [field]: "first\r\nsecond" })).toEqual([field]);
});

test("keeps the spaces around a password", () => {
  expect(parseFtpFields({ password: " secret " }).data?.password).toBe(" secret ");
});

test("removes outer and repeated slashes from a path", () => {
  expect(parseFtpFields({ basePath: " //sdcard//My faces/ " }).data?.basePath).toBe("sdcard/My faces");
});

test("refuses a path with a parent segment", () => {
  expect(getInvalidFields({ basePath: "/sdcard/../data" })).toEqual(["basePath"]);
});

test("ignores the fields of other modes", () => {
  expect(accessRequestSchema.safeParse({ ...DEFAULT_FIELDS, mode: "direct", port: "" }).success).toBe(true);
});
