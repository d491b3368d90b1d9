const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper's default icon family is a 1.3 MB font that the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === "@expo/vector-icons/MaterialCommunityIcons"
      ? "@expo/vector-icons/Ionicons"
      : name,
    platform,
  );

module.exports = config;
