const { mergeConfig } = require('@react-native/metro-config');

const releaseConfig = require('../../metro.config');

// Both native projects ask Metro for `index`. This answers with the development entry.
module.exports = mergeConfig(releaseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^((?:https?:\/\/[^/]+)?)\/index\.(bundle|map)/,
        '$1/dev/phone/index.$2',
      ),
  },
});
