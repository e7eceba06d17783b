import type { AccessMode } from "../../Model/Access/accessSettings";
import type { TestStep } from "../../Model/Access/testConnection";
import { HOST_APP_NAME, HOST_DIRECTORY_NAME } from "../../Model/Format/hostLayout";
import { StorageError } from "../../Services/StorageError";

const OPEN_HOST_APP = `Open ${HOST_APP_NAME} once, so that it creates ${HOST_DIRECTORY_NAME}.`;
const CHECK_SPACE = "Check that the phone has free space.";

/** By mode, for a failure to connect, to find the host directory, and to change a file in it. */
const ADVICE: Record<AccessMode, Record<"connect" | "find" | "change", string[]>> = {
  direct: {
    connect: ["Allow access to files in Android's settings.", "Or use a folder grant, which needs no such permission."],
    find: [OPEN_HOST_APP, "If that folder is somewhere else, enter its path."],
    change: [CHECK_SPACE, "Use a folder grant or FTP instead."],
  },
  folderGrant: {
    connect: ["Choose the folder again: Android no longer lets Watchroll open it."],
    find: [`Choose the folder named ${HOST_DIRECTORY_NAME}.`, OPEN_HOST_APP],
    change: [CHECK_SPACE, "Choose the folder again, or use FTP."],
  },
  ftp: {
    connect: [
      "Start the FTP server in your file manager.",
      "Check that the port is the one it shows.",
      "Turn off its secure connection (TLS).",
    ],
    find: [OPEN_HOST_APP, "Let the server share your internal storage, or enter that folder's path as the base path."],
    change: ["Allow writing in the FTP server's settings.", CHECK_SPACE],
  },
};

const LOGIN_ADVICE = [
  "Copy the username and password from the FTP server's settings. Capital letters count.",
  "Restart the server if you have just changed them.",
];

/** What the user can try after a connection test failed at `step`. */
export function getAdvice(mode: AccessMode, step: TestStep, error: unknown): string[] {
  const code = error instanceof StorageError ? error.code : null;
  if (code === "loginRefused") return LOGIN_ADVICE;
  if (code === "unreachable" || step === "connect") return ADVICE[mode].connect;
  return ADVICE[mode][step === "find" ? "find" : "change"];
}
