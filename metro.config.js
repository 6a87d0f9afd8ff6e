const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Nothing in these is bundled, and Metro would otherwise crawl and watch them. */
const ignoredDirectories = ['android', 'ios', 'output', 'server', 'vendor'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...ignoredDirectories.map(createDirectoryPattern),
    ].flat(),
  },
});
