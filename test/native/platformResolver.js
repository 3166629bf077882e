const resolveModule = require('react-native-reanimated/jest/resolver');

/**
 * Resolves `.android` files instead of `.ios` files in a test whose export
 * conditions include `android`. A second Jest project would not share the
 * transform cache, and would transform every library again.
 */
module.exports = (request, options) =>
  resolveModule(request, {
    ...options,
    extensions: options.conditions?.includes('android')
      ? options.extensions?.map(extension =>
          extension.replace('.ios.', '.android.'),
        )
      : options.extensions,
  });
