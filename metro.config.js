const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's default leaves a core idle, which on two cores means a single worker.
  maxWorkers: availableParallelism(),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
