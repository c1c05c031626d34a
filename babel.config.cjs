module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    env: {
      // Paper's plugin imports only the components that are used.
      production: { plugins: ["react-native-paper/babel"] },
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  };
};
