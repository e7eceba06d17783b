import type { Tool } from "./Tool";

export const PHOTO_WATCH_TOOL: Tool = {
  label: "Photo watch",
  icon: "image-plus-outline",
  isCollectionWide: true,
  paidFeature: "photoWatch",
  start: ({ navigation }) => navigation.navigate("PhotoWatch"),
};
