const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Worklets, Flow, native components, Expo's inlined settings and hoisted mocks are all Babel's work. */
const NEEDS_BABEL =
  /['"]worklet['"]|\b(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|\w+OnUI\w*)\(|@flow|codegenNative|EXPO_|jest\./;
const LIBRARY = /node_modules[\\/](?!@?react-native[\\/])/;

/**
 * A phone's tests load 1,800 files of libraries, and Babel takes minutes over them. esbuild does the plain ones.
 * The app's own code always goes through Babel, as in its bundles.
 */
exports.createTransformer = (babelOptions) => {
  const babel = createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      if (!LIBRARY.test(path) || NEEDS_BABEL.test(source)) return babel.process(source, path, options);
      const { code } = transformSync(source, {
        sourcefile: path,
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
};
