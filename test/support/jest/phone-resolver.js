const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/** Jest takes one resolver, and both React Native and Worklets need their own. */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (path, { extensions }) =>
      resolveReactNativeModule(path, { ...options, extensions }),
  });
