import { useEffect, useMemo, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import {
  findInstalledFileIds,
  readExternalDetails,
  type ExternalWatchDetails,
  type ExternalWatchFile,
} from "../Model/Install/ExternalWatchFile";
import type { DescribedFile } from "../Model/Install/planFileOperations";
import { useFaces } from "./collectionHooks";
import { useHasHostAccess, useWorkspace } from "./storeHooks";

const RENDER_INTERVAL_MS = 120;
const NO_IDS: ReadonlySet<string> = new Set();

interface LoadedDetails {
  detailsById: ReadonlyMap<string, ExternalWatchDetails>;
  isComplete: boolean;
}

function useExternalDetails(files: ExternalWatchFile[]): LoadedDetails {
  const workspace = useWorkspace();
  const [loaded, setLoaded] = useState<LoadedDetails>({ detailsById: new Map(), isComplete: false });
  const publish = useDebouncedCallback(
    (detailsById: ReadonlyMap<string, ExternalWatchDetails>, isComplete: boolean) =>
      setLoaded((previous) => ({ detailsById: new Map([...previous.detailsById, ...detailsById]), isComplete })),
    RENDER_INTERVAL_MS,
    { maxWait: RENDER_INTERVAL_MS },
  );
  useEffect(() => {
    const abortController = new AbortController();
    const detailsById = new Map<string, ExternalWatchDetails>();
    const addDetails = (file: ExternalWatchFile, details: ExternalWatchDetails): void => {
      publish(detailsById.set(file.id, details), false);
    };
    // It rejects only when access is lost. The banner reports that, and the remaining files keep their file names.
    void readExternalDetails(workspace, files, addDetails, abortController.signal)
      .catch(() => undefined)
      .then(() => {
        if (abortController.signal.aborted) return;
        publish(detailsById, true);
        publish.flush();
      });
    return () => abortController.abort();
  }, [workspace, files, publish]);
  return loaded;
}

function useInstalledIds(files: ExternalWatchFile[], { detailsById, isComplete }: LoadedDetails): ReadonlySet<string> {
  const workspace = useWorkspace();
  const faces = useFaces();
  const hasHostAccess = useHasHostAccess();
  const [installedIds, setInstalledIds] = useState(NO_IDS);
  useEffect(() => {
    if (!isComplete || !hasHostAccess) return undefined;
    const abortController = new AbortController();
    const titledFiles = files.map((file) => ({ ...file, title: detailsById.get(file.id)?.title ?? "" }));
    // The marks are a hint. If they cannot be computed, Install still checks each file and reports the cause.
    void findInstalledFileIds(workspace, titledFiles, abortController.signal)
      .catch(() => NO_IDS)
      .then((ids) => abortController.signal.aborted || setInstalledIds(ids));
    return () => abortController.abort();
  }, [workspace, files, faces, detailsById, isComplete, hasHostAccess]);
  return installedIds;
}

export type GridFile<File extends ExternalWatchFile = ExternalWatchFile> = DescribedFile<File> & {
  isInstalled: boolean;
};

/** `files` with their titles, previews and "Installed" marks, which fill in as the archives are read. */
export function useDescribedFiles<File extends ExternalWatchFile>(files: File[]): GridFile<File>[] {
  const loaded = useExternalDetails(files);
  const installedIds = useInstalledIds(files, loaded);
  return useMemo(
    () =>
      files.map((file) => ({
        ...file,
        details: loaded.detailsById.get(file.id),
        isInstalled: installedIds.has(file.id),
      })),
    [files, loaded, installedIds],
  );
}
