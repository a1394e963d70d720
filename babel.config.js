module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that the app does not import.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
