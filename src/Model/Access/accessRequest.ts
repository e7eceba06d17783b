/** What the user enters in Setup, and the rules for it. */
import { z } from "zod";
import { HOST_DIRECTORY_NAME } from "../Format/hostLayout";
import {
  getRecommendedMode,
  isRestrictedSystem,
  readFtpPassword,
  type AccessSettings,
  type SettingsServices,
} from "./accessSettings";

const PORT_MESSAGE = "Enter 1 to 65535";

/** A line break would end an FTP command early. */
const singleLineSchema = z.string().regex(/^\P{Cc}*$/u, "Remove the line break or tab");

/** Parses to a path without leading, trailing or repeated slashes; "" is the root. */
const pathSchema = singleLineSchema
  .transform((path) => path.trim().split("/").filter(Boolean))
  .refine((segments) => !segments.includes("..") && !segments.includes("."), "Enter the full path, without . or ..")
  .transform((segments) => segments.join("/"));

/** The form keeps the fields of all modes, so that switching modes loses no text. Only one mode's are checked. */
const fieldsSchema = z.object({
  directory: z.string(),
  treeUri: z.string(),
  host: z.string(),
  port: z.string(),
  user: z.string(),
  password: z.string(),
  basePath: z.string(),
});

export const accessRequestSchema = z.discriminatedUnion("mode", [
  fieldsSchema.extend({ mode: z.literal("direct"), directory: pathSchema }),
  fieldsSchema.extend({ mode: z.literal("folderGrant"), treeUri: z.string().min(1, "Choose the folder first") }),
  fieldsSchema.extend({
    mode: z.literal("ftp"),
    host: z
      .string()
      .trim()
      .toLowerCase()
      .refine((host) => z.hostname().or(z.ipv6()).safeParse(host).success, "Enter an address such as 127.0.0.1"),
    port: z
      .string()
      .trim()
      .regex(/^\d+$/, PORT_MESSAGE)
      .transform(Number)
      .refine((port) => port >= 1 && port <= 65535, PORT_MESSAGE),
    user: singleLineSchema.trim().min(1, "Enter the server's username"),
    password: singleLineSchema,
    basePath: pathSchema,
  }),
]);

export type AccessFormValues = z.input<typeof accessRequestSchema>;
export type AccessRequest = z.output<typeof accessRequestSchema>;

export const DEFAULT_FIELDS: z.input<typeof fieldsSchema> = {
  directory: HOST_DIRECTORY_NAME,
  treeUri: "",
  host: "127.0.0.1",
  port: "2121",
  user: "",
  password: "",
  basePath: "/",
};

/** The form's values for `settings`. Without settings that this system can use, it starts in the recommended mode. */
export async function loadFormValues(
  services: SettingsServices,
  settings: AccessSettings | null,
  androidApiLevel: number,
): Promise<AccessFormValues> {
  const defaultValues = { ...DEFAULT_FIELDS, mode: getRecommendedMode(androidApiLevel) };
  switch (settings?.mode) {
    case undefined:
      return defaultValues;
    case "direct":
      return isRestrictedSystem(androidApiLevel) ? defaultValues : { ...DEFAULT_FIELDS, ...settings };
    case "folderGrant":
      return { ...DEFAULT_FIELDS, mode: settings.mode, treeUri: settings.treeUri };
    case "ftp": {
      const { mode, host, port, user, basePath } = settings;
      const password = (await readFtpPassword(services, settings)) ?? "";
      return { ...DEFAULT_FIELDS, mode, host, port: String(port), user, password, basePath };
    }
  }
}
