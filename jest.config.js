process.env.TZ = "UTC";

const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "uuid",
  "immer",
  "@reduxjs",
  "react-redux",
  "standard-navigation",
];

// Inside Jest's sandbox every use of a global is a slow call, unless the global is listed here.
// Symbol cannot be listed, because react-native-svg has a class of that name.
const sandboxInjectedGlobals = [
  "Array",
  "Error",
  "JSON",
  "Map",
  "Math",
  "Object",
  "Set",
  "String",
];

const phone = (platform) => ({
  sandboxInjectedGlobals,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{app,components}/**/*.test.{js,jsx}"],
  // The caller is the preset's own, plus the React Compiler and Hermes as in the app's builds.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "metro",
          platform,
          supportsReactCompiler: true,
          engine: "hermes",
        },
      },
    ],
  },
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/phoneSetup.js"],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join("|")}))`],
});

module.exports = {
  // The app is compiled as a test first uses each part, which takes minutes with a cold cache.
  testTimeout: 15 * 60_000,
  projects: [
    {
      displayName: "logic",
      sandboxInjectedGlobals,
      // Only imports are transformed here. Node runs the rest as written, which is far quicker.
      transform: {
        "\\.js$": [
          "babel-jest",
          {
            configFile: false,
            plugins: [
              "dynamic-import-node",
              "@babel/plugin-transform-modules-commonjs",
            ],
          },
        ],
      },
      testMatch: [
        "<rootDir>/{rules,storage,redux,locales,constants,plugins}/**/*.test.js",
      ],
    },
    phone("android"),
    {
      ...phone("ios"),
      // Of the shared scenarios, iOS runs only the acceptance checks.
      testPathIgnorePatterns: ["/app/(basics|depths|additions)\\.test"],
    },
  ],
};
