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
  // A test spends much of its time waiting for frames, so there are more workers than cores.
  maxWorkers: "150%",
};
