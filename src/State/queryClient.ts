import { QueryClient } from "@tanstack/react-query";

/** The first key of every query over files or the journal. An operation or a return to the foreground refetches them. */
export const STORED_DATA_KEY = "storedData";

export function createQueryClient(): QueryClient {
  // Queries read local files, so they must run offline, and a failure is shown rather than retried.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Reads every file list and the journal again, after something has changed them. */
export function invalidateStoredData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] });
}
