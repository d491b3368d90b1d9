process.env.TZ = "UTC";

module.exports = {
  rootDir: "..",
  testMatch: ["<rootDir>/e2e/*.test.js"],
  // Functions sent to the page must stay as written, free of Babel's helpers.
  transform: {
    "\\.js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  testTimeout: 300_000,
  // With more workers, a toast or a celebration can end before a starved test has tapped it.
  maxWorkers: 3,
};
