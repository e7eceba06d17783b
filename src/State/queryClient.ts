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
