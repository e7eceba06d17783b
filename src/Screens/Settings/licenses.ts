export interface LicenseGroup {
  name: string;
  /** The SPDX identifier. */
  id: string;
  /** The dependencies under this licence; `expo` stands for the `expo-*` modules too. A test checks them. */
  packageNames: string[];
}

export const LICENSE_GROUPS: LicenseGroup[] = [
  {
    name: "MIT License",
    id: "MIT",
    packageNames: [
      "@expo-google-fonts/roboto",
      "@expo/vector-icons",
      "@hookform/resolvers",
      "@react-native-async-storage/async-storage",
      "@react-navigation/native",
      "@react-navigation/native-stack",
      "@shopify/flash-list",
      "@shopify/react-native-skia",
      "@tanstack/react-query",
      "axios",
      "base64-js",
      "dayjs",
      "expo",
      "fflate",
      "jszip",
      "luaparse",
      "react",
      "react-hook-form",
      "react-native",
      "react-native-actions-sheet",
      "react-native-gesture-handler",
      "react-native-paper",
      "react-native-reanimated",
      "react-native-safe-area-context",
      "react-native-screens",
      "react-native-share",
      "react-native-svg",
      "react-native-tcp-socket",
      "react-native-worklets",
      "use-debounce",
      "zod",
      "zustand",
    ],
  },
  { name: "Apache License 2.0", id: "Apache-2.0", packageNames: ["crc-32"] },
  { name: "BSD 2-Clause License", id: "BSD-2-Clause", packageNames: ["entities"] },
  { name: "SIL Open Font License 1.1", id: "OFL-1.1", packageNames: ["@expo-google-fonts/roboto"] },
];

export function getLicenseUrl({ id }: LicenseGroup): string {
  return `https://spdx.org/licenses/${id}.html`;
}
