const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/**
 * Metro applies the "react-native" field of @exodus/bytes before its "exports", and then warns that
 * utf16.native.js is not exported. Without `mainFields`, "exports" selects the same file.
 */
function resolveRequest(context, moduleName, platform) {
  const overrides = moduleName === '@exodus/bytes/utf16.js' ? { mainFields: [] } : {};
  return context.resolveRequest({ ...context, ...overrides }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // domain/ and the hoisted node_modules/ are outside this workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: { resolveRequest },
});
