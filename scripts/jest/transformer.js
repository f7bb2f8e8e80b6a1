const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Worklets, Flow, native components, Expo's inlined settings and hoisted mocks are all Babel's work. */
const NEEDS_BABEL =
  /['"]worklet['"]|\b(useAnimated(Style|Props|Reaction)|useDerivedValue|useFrameCallback|\w+OnUI\w*)\(|@flow|codegenNative|EXPO_|jest\./;
const LIBRARY = /node_modules[\\/](?!@?react-native[\\/])/;

const babelFor = (platform) => createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

function withEsbuild(source, path) {
  const { code } = transformSync(source, {
    sourcefile: path,
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

/** Jest keeps a cache for each project. This one serves all three. */
function withBabelOnce(babel, source, path, options) {
  const key = babel.getCacheKey(source, path, { ...options, configString: '' });
  const file = join(options.config.cacheDirectory, `babel-${key}.json`);
  if (!existsSync(file)) {
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(babel.process(source, path, options)));
    renameSync(`${file}.${process.pid}`, file);
  }
  return JSON.parse(readFileSync(file, 'utf8'));
}

/**
 * A phone's tests load 1,800 files of libraries, and Babel takes minutes over them. esbuild does the plain ones.
 * The app's own code always goes through Babel, as in its bundles.
 */
exports.createTransformer = ({ platform }) => {
  const [own, common] = [platform, 'ios'].map(babelFor);
  return {
    getCacheKey: own.getCacheKey,
    process(source, path, options) {
      if (LIBRARY.test(path) && !NEEDS_BABEL.test(source)) return withEsbuild(source, path);
      // Only this setting makes Babel's output differ between the phones.
      return withBabelOnce(source.includes('EXPO_OS') ? own : common, source, path, options);
    },
  };
};
