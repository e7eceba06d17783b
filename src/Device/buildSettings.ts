import Constants from "expo-constants";
import { z } from "zod";

/** app.config.ts sets these when the app is built. */
export const buildSettings = z
  .object({ version: z.string(), extra: z.object({ feedUrl: z.string(), siteUrl: z.string() }) })
  .transform(({ version, extra }) => ({ appVersion: version, ...extra }))
  .parse(Constants.expoConfig);
