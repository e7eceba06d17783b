import { readBuildOptions } from "./buildOptions";

const URLS = { WATCHROLL_FEED_URL: "https://example.org/feed.json", WATCHROLL_SITE_URL: "https://example.org/help/" };

it("builds the production variant by default", () => {
  expect(readBuildOptions(URLS).variant.packageName).toBe("app.watchroll");
});

it("removes the trailing slash of the site URL", () => {
  expect(readBuildOptions(URLS).siteUrl).toBe("https://example.org/help");
});

it.each(Object.keys(URLS))("refuses a production build without %s", (variableName) => {
  expect(() => readBuildOptions({ ...URLS, [variableName]: undefined })).toThrow(`${variableName} is ""`);
});

it("refuses a cleartext URL in a release build", () => {
  const environment = { ...URLS, APP_VARIANT: "preview", WATCHROLL_FEED_URL: "http://example.org/feed.json" };
  expect(() => readBuildOptions(environment)).toThrow("a preview build needs an https URL");
});

it("builds the development variant without any URL", () => {
  expect(readBuildOptions({ APP_VARIANT: "development" }).variant.packageName).toBe("app.watchroll.dev");
});

it("refuses an unknown variant", () => {
  expect(() => readBuildOptions({ ...URLS, APP_VARIANT: "dev" })).toThrow('APP_VARIANT is "dev"');
});
