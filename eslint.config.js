const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** A layer imports only from those after it. */
const LAYERS = [
  "app",
  "components",
  "redux",
  "services",
  "locales",
  "storage",
  "rules",
  "constants",
];

const TESTS = ["**/*.test.{js,jsx}", "testing/**", "e2e/**"];

const NOT_IN_HERMES = "Hermes, the phone's engine, does not have this.";

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "android/", "ios/", "coverage/"] },
  expoConfig,
  {
    files: ["**/*.{js,jsx}"],
    settings: { "import/resolver": { node: { extensions: [".js", ".jsx"] } } },
    rules: {
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "max-lines": ["error", 240],
      "no-nested-ternary": "error",
      "no-sequences": ["error", { allowInParentheses: false }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":not(ExpressionStatement, ForStatement) > AssignmentExpression",
          message: "Give an assignment a statement of its own.",
        },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{js,jsx}`),
    ignores: TESTS,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.map((layer, index) => ({
            target: `./${layer}`,
            from: ["testing", "bench", "e2e", ...LAYERS.slice(0, index)].map(
              (above) => `./${above}`,
            ),
          })),
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: NOT_IN_HERMES },
        ...[
          ["Object", "groupBy"],
          ["Map", "groupBy"],
          ["Intl", "Segmenter"],
          ["Intl", "ListFormat"],
          ["Intl", "RelativeTimeFormat"],
        ].map(([object, property]) => ({
          object,
          property,
          message: NOT_IN_HERMES,
        })),
      ],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: NOT_IN_HERMES },
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app makes no network calls.",
        })),
      ],
    },
  },
  {
    files: ["rules/**", "constants/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\.|moment$)",
              message: "Rules are pure: no React and no I/O.",
            },
          ],
        },
      ],
    },
  },
  { files: ["locales/??.js"], rules: { "max-lines": "off" } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: [...TESTS, "bench/**", "plugins/**", "*.config.js"],
    languageOptions: { globals: globals.node },
  },
]);
