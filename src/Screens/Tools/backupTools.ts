import type { Tool } from "./Tool";

export const EXPORT_COLLECTION_TOOLS: Tool[] = [];
