module.exports = (api) => {
  api.cache(true);
  // Paper's plugin imports only the components that are used.
  return { presets: ["babel-preset-expo"], env: { production: { plugins: ["react-native-paper/babel"] } } };
};
