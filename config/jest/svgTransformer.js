const {transform} = require('@svgr/core');
const {createTransformer} = require('babel-jest');

const babelTransformer = createTransformer();

/** Compiles an SVG file to a react-native-svg component, as Metro does. */
module.exports = {
  process(svgSource, filePath, options) {
    const componentSource = transform.sync(svgSource, {
      native: true,
      plugins: [require.resolve('@svgr/plugin-jsx')],
    });
    return babelTransformer.process(componentSource, filePath, options);
  },
};
