const androidPreset = require("jest-expo/android/jest-preset");

const ES_MODULE_PACKAGES = ["@shopify", "zod", "@hookform"];
const [defaultIgnorePattern, ...otherIgnorePatterns] = androidPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,dev,test,plugins}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/browser/"],
    },
    {
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/{src,dev,test}/**/*.test.tsx"],
      setupFilesAfterEnv: ["<rootDir>/test/setUpNativeMocks.js", "<rootDir>/test/setUpSkia.js"],
      transformIgnorePatterns: [
        defaultIgnorePattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
        ...otherIgnorePatterns,
      ],
    },
    {
      displayName: "browser",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/browser/**/*.test.ts"],
    },
  ],
};
