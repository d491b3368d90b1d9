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
const sandboxInjectedGlobals = [
  "Array",
  "Error",
  "JSON",
  "Map",
  "Math",
  "Object",
  "Set",
  "String",
  "Symbol",
];

const phone = (platform, { isEager = true } = {}) => ({
  sandboxInjectedGlobals,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{app,components}/**/*.test.jsx"],
  // The caller is the preset's own, plus the React Compiler as in the app's builds. With `isEager`,
  // imports are compiled before the tests begin, so a cold cache cannot make a test time out.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "metro",
          platform,
          supportsReactCompiler: true,
          isEager,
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
  testTimeout: 120_000,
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
    phone("ios"),
    phone("android"),
    {
      ...phone("android", { isEager: false }),
      displayName: "start-up",
      testMatch: ["<rootDir>/app/startUp.test.js"],
    },
  ],
};
