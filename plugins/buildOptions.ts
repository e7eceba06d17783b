import { z } from "zod";

const VARIANTS = {
  production: { appName: "Watchroll", packageName: "app.watchroll", iconBackground: "#00696B" },
  preview: { appName: "Watchroll Preview", packageName: "app.watchroll.preview", iconBackground: "#3B4C8A" },
  development: { appName: "Watchroll Dev", packageName: "app.watchroll.dev", iconBackground: "#3F4948" },
};

type VariantName = keyof typeof VARIANTS;
type Environment = Record<string, string | undefined>;

export interface BuildOptions {
  variant: (typeof VARIANTS)[VariantName] & { name: VariantName };
  feedUrl: string;
  /** Where the files of web/ are served, without a trailing slash. */
  siteUrl: string;
}

/** `adb reverse tcp:8080 tcp:8080` connects it to a server on the development machine. */
const DEVELOPMENT_SITE_URL = "http://localhost:8080";

function isVariantName(name: string): name is VariantName {
  return Object.hasOwn(VARIANTS, name);
}

export function readBuildOptions(environment: Environment): BuildOptions {
  const name = environment.APP_VARIANT || "production";
  if (!isVariantName(name)) {
    throw new Error(`APP_VARIANT is "${name}"; expected one of ${Object.keys(VARIANTS).join(", ")}`);
  }

  function readUrl(variableName: string, developmentUrl: string): string {
    const url = environment[variableName] ?? "";
    if (name === "development") return url || developmentUrl;
    // A release build refuses cleartext HTTP.
    if (z.url({ protocol: /^https$/ }).safeParse(url).success) return url;
    throw new Error(
      `${variableName} is "${url}"; a ${name} build needs an https URL. ` +
        "Set it in the environment or in .env.local (see docs/releasing.md), or set APP_VARIANT=development.",
    );
  }

  return {
    variant: { name, ...VARIANTS[name] },
    feedUrl: readUrl("WATCHROLL_FEED_URL", `${DEVELOPMENT_SITE_URL}/feed.json`),
    siteUrl: readUrl("WATCHROLL_SITE_URL", DEVELOPMENT_SITE_URL).replace(/\/+$/, ""),
  };
}
