/* eslint-env node */
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const { createTransformer } = require('babel-jest').default;

const BABEL_PACKAGES = ['@babel/core', '@react-native/babel-preset', 'react-native-worklets'];

// babel-jest's own cache key includes the project's configuration, so the iOS and Android projects
// would each compile every file, to the same output.
module.exports = {
  process: createTransformer().process,
  getCacheKey: createCacheKeyFunction(
    [__filename, require.resolve('../../babel.config.js')],
    BABEL_PACKAGES.map((name) => require(`${name}/package.json`).version),
  ),
};
