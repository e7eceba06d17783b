import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { findOverwrittenEdits } from "../Model/Operations/findOverwrittenEdits";
import type { Workspace } from "../Model/Workspace";
import { STORED_DATA_KEY } from "./queryClient";
import { useWorkspace } from "./storeHooks";

function useIndexValue<Value>(getValue: (index: Workspace["index"]) => Value): Value {
  const { index } = useWorkspace();
  const subscribe = useCallback((listener: () => void) => index.subscribe(listener), [index]);
  return useSyncExternalStore(subscribe, () => getValue(index));
}

/** The installed faces, newest first. */
export function useFaces(): WatchFace[] {
  return useIndexValue((index) => index.getFaces());
}

export function useFace(id: string): WatchFace | undefined {
  return useIndexValue((index) => index.getFace(id));
}

/** Reads files or the journal. It is read again after each operation and each return to the foreground. */
export function useStoredData<Data>(
  key: unknown[],
  read: (workspace: Workspace) => Promise<Data>,
): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({ queryKey: [STORED_DATA_KEY, workspace.directoryKey, ...key], queryFn: () => read(workspace) });
}

/** The ids of the faces whose edit the host app overwrote. */
export function useOverwrittenIds(): string[] | undefined {
  return useStoredData(["overwrittenIds"], async (workspace) => [
    ...(await workspace.mutex.run(() => findOverwrittenEdits(workspace))).keys(),
  ]).data;
}
