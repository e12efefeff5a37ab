const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// An inline require looks its module up again at every use. The feed reader and
// the rules use theirs for each of 3,000 teams, so they import the usual way.
const hotFiles = ['src/lib', 'src/utils']
  .map(folder => join(__dirname, folder))
  .flatMap(folder => readdirSync(folder).map(file => join(folder, file)));
const blockList = Object.fromEntries(hotFiles.map(file => [file, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: { blockList } },
    }),
  },
});
