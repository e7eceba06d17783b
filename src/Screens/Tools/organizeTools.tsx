import type { Tool } from "./Tool";

export const ORGANIZE_TOOLS: Tool[] = [];

/** The tools in the action bar of a selection. */
export const QUICK_TOOLS: Tool[] = [];

/** The tools in the header of Watch detail. */
export const DETAIL_TOOLS: Tool[] = [];
