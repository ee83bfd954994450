import babelJest from 'babel-jest';
import { transformSync } from 'esbuild';

// Flow types, native components' specs and the hoisting of mocks.
const NEEDS_BABEL = /@flow|codegenNative|jest\.mock\(/;

/** Babel takes a minute a platform to compile the app and its libraries, so esbuild does each file that it can. */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  });
  return {
    process(source, path, options) {
      if (NEEDS_BABEL.test(source)) return babel.process(source, path, options);
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        tsconfigRaw: { compilerOptions: { alwaysStrict: true, useDefineForClassFields: false } },
        sourcemap: !path.includes('node_modules'),
        sourcefile: path,
      });
    },
  };
}

export default { createTransformer };
