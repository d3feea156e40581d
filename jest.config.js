/** Packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@iternio",
  "@sayem314",
  "expo",
  "temporal-",
];

module.exports = {
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  resolver: "<rootDir>/test/support/resolver.js",
  // Metro takes this package's source. Its compiled copy lacks some worklet markers.
  moduleNameMapper: {
    "handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable/index",
  },
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  // The first test of a file that renders the app also compiles React Native.
  testTimeout: 120_000,
};
