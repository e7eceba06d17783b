import { TagEditorDialog } from "../Tags/TagEditorDialog";
import {
  createCopyNamesRequest,
  createDeleteRequest,
  createExportRequest,
  createMoveToTopRequest,
  createShareRequest,
} from "./organizeRequests";
import type { Tool } from "./Tool";

const DELETE_TOOL: Tool = {
  label: "Delete",
  icon: "delete-outline",
  start: ({ stores, watchIds }) => stores.operation.getState().start(createDeleteRequest(watchIds)),
};

const MOVE_TO_TOP_TOOL: Tool = {
  label: "Move to top",
  icon: "arrow-collapse-up",
  start: ({ stores, watchIds }) => stores.operation.getState().start(createMoveToTopRequest(watchIds)),
};

const COPY_NAMES_TOOL: Tool = {
  label: "Copy names",
  icon: "content-copy",
  worksWithoutAccess: true,
  start: ({ stores, watchIds }) => stores.operation.getState().start(createCopyNamesRequest(stores.services, watchIds)),
};

const TAGS_TOOL: Tool = {
  label: "Tags",
  icon: "tag-outline",
  start: ({ stores, watchIds }) => stores.overlay.getState().showDialog(<TagEditorDialog watchIds={watchIds} />),
};

const SHARE_TOOL: Tool = {
  label: "Share",
  icon: "share-variant-outline",
  start: ({ stores, watchIds }) => stores.operation.getState().start(createShareRequest(stores.services, watchIds)),
};

const EXPORT_TOOL: Tool = {
  label: "Export to SD",
  icon: "micro-sd",
  start: ({ stores, watchIds }) => stores.operation.getState().start(createExportRequest(watchIds)),
};

export const ORGANIZE_TOOLS = [DELETE_TOOL, MOVE_TO_TOP_TOOL, COPY_NAMES_TOOL, TAGS_TOOL, SHARE_TOOL, EXPORT_TOOL];

/** The tools in the action bar of a selection. */
export const QUICK_TOOLS = [TAGS_TOOL, SHARE_TOOL, DELETE_TOOL];

/** The tools in the header of Watch detail. */
export const DETAIL_TOOLS = [SHARE_TOOL, EXPORT_TOOL, DELETE_TOOL];
