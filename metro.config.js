const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
