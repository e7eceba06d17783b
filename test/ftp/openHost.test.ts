import { inspect } from "node:util";
import { openHost, parseFtpUrl } from "../../dev/operation/openHost";
import { readText } from "../support/workspace";
import { startScriptedServer } from "./scriptedServer";

it("decodes the user, password and path of a URL", () => {
  expect(parseFtpUrl("ftp://a%40b:p%3A%2F%25@127.0.0.1/face%20%5B1%5D/é/")).toEqual({
    login: { host: "127.0.0.1", port: 21, user: "a@b", password: "p:/%" },
    basePath: "/face [1]/é",
  });
});

it("reads from the directory that the URL names", async () => {
  const { server } = await startScriptedServer({}, { "my faces/a.txt": "text" });
  const { user, password, port } = server.login;
  const { host } = await openHost(`ftp://${user}:${password}@127.0.0.1:${port}/my%20faces`);
  expect(await readText(host, "a.txt")).toBe("text");
});

it("identifies a directory without the password or a trailing slash", async () => {
  expect((await openHost("ftp://user:secret@127.0.0.1:2121/faces/")).directoryId).toBe("ftp:user@127.0.0.1:2121/faces");
});

it.each([
  "ftp://u:secret%@127.0.0.1/",
  "ftp://u:secret@127.0.0.1:99999/",
  "ftps://u:secret@127.0.0.1/",
  "ftp://u:secret@127.0.0.1/a#b",
])("refuses %s without repeating the password", async (url) => {
  const error = await openHost(url).catch((reason: unknown) => reason);
  expect(error).toMatchObject({ name: "UserError" });
  expect(inspect(error)).not.toContain("secret");
});
