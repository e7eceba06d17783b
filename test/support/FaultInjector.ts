import type { FileStorage } from "../../src/Services/FileStorage";
import { StorageError } from "../../src/Services/StorageError";

/**
 * once: call N fails. onward: call N and all later calls fail. lostReply: call N takes effect and reports a failure.
 * crash: call N takes effect, and neither it nor any later call answers with success.
 */
export const FAULT_MODES = ["once", "onward", "lostReply", "crash"] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

/** Counts the calls to the storages that it wraps, and fails the one with a given index. */
export class FaultInjector {
  callCount = 0;
  private fault: { callIndex: number; mode: FaultMode } | null = null;

  arm(callIndex: number, mode: FaultMode): void {
    this.callCount = 0;
    this.fault = { callIndex, mode };
  }

  disarm(): void {
    this.fault = null;
  }

  wrap<Storage extends FileStorage>(storage: Storage): Storage {
    return new Proxy(storage, {
      get: (target, name) => {
        const member = Reflect.get(target, name);
        if (typeof member !== "function") return member;
        if (name === "getUri") return member.bind(target);
        return (...callArguments: unknown[]) => this.call(String(name), member.bind(target), callArguments);
      },
    });
  }

  private async call(name: string, method: (...callArguments: unknown[]) => unknown, callArguments: unknown[]) {
    const callIndex = this.callCount++;
    const { callIndex: faultIndex = Infinity, mode = "once" } = this.fault ?? {};
    const isPersistent = mode === "onward" || mode === "crash";
    if (callIndex < faultIndex || (callIndex > faultIndex && !isPersistent)) return method(...callArguments);

    const [path, content] = callArguments;
    if (callIndex === faultIndex && (mode === "lostReply" || mode === "crash")) {
      await Promise.resolve(method(...callArguments)).catch(() => undefined);
    } else if (callIndex === faultIndex && (name === "write" || name === "append")) {
      // A failed write leaves part of the content behind.
      await method(path, (content as Uint8Array).subarray(0, (content as Uint8Array).length >> 1));
    }
    throw new StorageError(isPersistent ? "unreachable" : "failed", String(path), `injected fault in ${name}`);
  }
}
