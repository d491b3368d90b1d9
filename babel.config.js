// In the app's own files, an imported module runs when it is first used, not at start-up.
// Metro's inline requires do the same, but not for default imports such as moment.
// app/startUp.test.js checks what runs before the first list.
const lazyImports = {
  exclude: (file) =>
    !file || /node_modules|testing|\.test\./.test(file.slice(__dirname.length)),
  plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: api.env("test")
    ? ["dynamic-import-node"]
    : // Bundles only the Paper components that are imported.
      ["react-native-paper/babel"],
  overrides: [lazyImports],
});
