/** Lets the panel change the fake FTP server of the running app, which lives in an iframe. */
import type { FakeFtpServer } from "../standIns/FakeFtpClient";

const EVENT_NAME = "setFtpServerState";
const RUNNING = { status: "running", isLoginRefused: false, failsWrites: false } as const;

export const SERVER_STATES = {
  Running: RUNNING,
  Stopped: { ...RUNNING, status: "stopped" },
  "Times out": { ...RUNNING, status: "stalled" },
  "Refuses the login": { ...RUNNING, isLoginRefused: true },
  "Fails writes": { ...RUNNING, failsWrites: true },
} satisfies Record<string, Partial<FakeFtpServer>>;

export type ServerStateName = keyof typeof SERVER_STATES;

export function sendServerState(appWindow: Window, name: ServerStateName): void {
  appWindow.dispatchEvent(new CustomEvent(EVENT_NAME, { detail: name }));
}

export function listenForServerState(ftpServer: FakeFtpServer): void {
  window.addEventListener(EVENT_NAME, (event) => {
    Object.assign(ftpServer, SERVER_STATES[(event as CustomEvent<ServerStateName>).detail]);
    // On a phone the user would come back from the file manager. React Native for Web reports this as a foreground event.
    document.dispatchEvent(new Event("visibilitychange"));
  });
}
