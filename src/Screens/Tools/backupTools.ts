import { CREATE_BACKUP_REQUEST } from "../Backups/backupRequests";
import type { Tool } from "./Tool";

export const EXPORT_COLLECTION_TOOLS: Tool[] = [
  {
    label: "Export collection",
    icon: "archive-arrow-down-outline",
    isCollectionWide: true,
    paidFeature: "backups",
    start: ({ stores, navigation }) =>
      stores.operation.getState().start({
        ...CREATE_BACKUP_REQUEST,
        // The new file is shown where it can be shared or saved.
        onFinished: ({ updated }) => updated > 0 && navigation.navigate("Home", { tab: "backups" }, { pop: true }),
      }),
  },
];
