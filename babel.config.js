module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: api.env("test")
    ? ["dynamic-import-node"]
    : // Bundles only the Paper components that are imported.
      ["react-native-paper/babel"],
});
