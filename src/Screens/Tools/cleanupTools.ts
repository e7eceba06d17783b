import type { Tool } from "./Tool";

export const CLEANUP_TOOLS: Tool[] = [];
