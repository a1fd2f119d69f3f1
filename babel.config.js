module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@sotto': './src'}}],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, which has no dynamic import.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
