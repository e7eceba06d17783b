import { EXPORT_COLLECTION_TOOLS } from "./backupTools";
import { CLEANUP_TOOLS } from "./cleanupTools";
import { DISPLAY_TOOLS, TOOLS_BY_WIDGET } from "./editTools";
import { ORGANIZE_TOOLS } from "./organizeTools";
import { PHOTO_WATCH_TOOL } from "./photoWatchTool";
import type { ToolGroup } from "./Tool";

export { QUICK_TOOLS } from "./organizeTools";

export const WIDGET_GROUP: ToolGroup = { title: "Add widgets", tools: Object.values(TOOLS_BY_WIDGET) };

export const TOOL_GROUPS: ToolGroup[] = [
  { title: "Organize", tools: ORGANIZE_TOOLS },
  { title: "Display", tools: DISPLAY_TOOLS },
  WIDGET_GROUP,
  { title: "Cleanup · whole collection", tools: CLEANUP_TOOLS },
  { title: "Create", tools: [...EXPORT_COLLECTION_TOOLS, PHOTO_WATCH_TOOL] },
];
