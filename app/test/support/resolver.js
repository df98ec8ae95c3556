const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Like Metro, loads the bottom sheet's source, whose worklets Babel has to compile. */
function preferSourceEntry(packageJson) {
  if (packageJson.name !== '@gorhom/bottom-sheet') return packageJson;
  return { ...packageJson, main: packageJson['react-native'] };
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferSourceEntry });
