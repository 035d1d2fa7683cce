// Expo's preset. Release builds take only the Paper components in use.
module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
