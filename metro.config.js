// Metro configuration for the phone bundles.

const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Resolves as usual, and says how to create the git-ignored street index when it is missing. */
function resolveRequest(context, moduleName, platform) {
  if (moduleName.endsWith('/street-index.json')) {
    const indexPath = path.resolve(path.dirname(context.originModulePath), moduleName);
    if (!existsSync(indexPath)) {
      throw new Error(`${indexPath} is missing. Create it with: npm run build:street-index`);
    }
  }
  return context.resolveRequest(context, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
