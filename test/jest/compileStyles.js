const fs = require('node:fs/promises');
const path = require('node:path');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css as NativeWind's Metro plugin does. The workers inherit the result's path. */
module.exports = async function compileStyles({ rootDir }) {
  process.env.NATIVEWIND_OS = 'ios';
  const inputPath = path.join(rootDir, 'global.css');
  const source = await fs.readFile(inputPath, 'utf8');
  const { css } = await postcss([tailwindcss()]).process(source, { from: inputPath });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  const outputPath = path.join(rootDir, 'node_modules/.cache/jest-styles.json');
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await fs.writeFile(outputPath, JSON.stringify(styles));
  process.env.COMPILED_STYLES_PATH = outputPath;
};
