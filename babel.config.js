// What the app imports runs when it is first used. Metro's inline requires pass over default imports.
const lazyImports = {
  exclude: (file) =>
    !file || /node_modules|testing/.test(file.slice(__dirname.length)),
  plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: api.env("test")
    ? ["dynamic-import-node"]
    : // Bundles only the Paper components that are imported.
      ["react-native-paper/babel"],
  overrides: api.caller((caller) => caller?.isEager) ? [] : [lazyImports],
});
