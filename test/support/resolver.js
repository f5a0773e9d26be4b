const resolveWithWorklets = require('react-native-worklets/jest/resolver');

function preferSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] };
}

// Metro loads gesture-handler's source. Babel cannot find the worklets in its precompiled build.
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: preferSourceEntry }
      : options,
  );
