const resolveReanimated = require('react-native-reanimated/jest/resolver');

function filterPackage(manifest) {
  if (manifest.name === '@gorhom/bottom-sheet') {
    // The CommonJS build is not compatible with the worklets Babel plugin.
    return { ...manifest, main: manifest['react-native'] };
  }
  if (manifest.name === 'react-native') {
    // The Jest preset mocks subpaths that `exports` does not list.
    return { ...manifest, exports: undefined };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: filterPackage });
