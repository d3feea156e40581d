const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const DEVELOPMENT_IMPORTS = {
  group: ["**/dev/**", "**/test/**", "react-native-web"],
  message: "src/ must build without dev/, test/ and react-native-web.",
};

const REACT_IMPORTS = {
  regex: "^(react|jotai$|@react-navigation/)|/(components|hooks|screens)/",
  message: "Services run with no screen mounted and must not import React.",
};

module.exports = [
  { ignores: ["android/", "build/", "src/generated/"] },
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS] }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        { property: "groupBy", message: "Hermes lacks it." },
        { property: "localeCompare", message: "It can stall for seconds on Hermes." },
      ],
    },
  },
  {
    files: ["src/**/services/**", "src/atoms/**", "src/models/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS, REACT_IMPORTS] }],
    },
  },
  {
    files: ["portal/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "/(dev|test)/|/src/(?!models/)|^react",
              message: "portal/ is a Preact page that shares only src/models with the app.",
            },
          ],
        },
      ],
    },
  },
];
