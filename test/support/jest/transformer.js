const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

/**
 * Returns babel-jest with a cache key that depends only on Babel's inputs. Its own key includes the
 * whole Jest configuration, so each project would transform React Native again.
 */
function createTransformer({ platform }) {
  const transformer = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
  });
  const babelInputPaths = [
    require.resolve('../../../babel.config.js'),
    require.resolve('babel-preset-expo/package.json'),
    require.resolve('react-native-worklets/package.json'),
  ];
  return {
    canInstrument: transformer.canInstrument,
    process: transformer.process,
    getCacheKey: createCacheKeyFunction(babelInputPaths, [platform]),
  };
}

module.exports = { createTransformer };
