import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { loadBuildSettings } from '../buildSettings';

export const MAX_BYTECODE_BYTES = 7_500_000;
export const platforms = ['android', 'ios'];
export const PLACEHOLDER_API_URL = 'https://api.example.com';

const OUTPUT_DIRECTORY = 'dist/bundles';

const hermescDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermescPath = `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`;

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sections }: IndexMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(process.cwd(), source))
    .filter(source => /^(dev|test)\/|\.test\.tsx?$/.test(source));
}

/** Uses a placeholder address if API_URL is not set. */
export function buildBytecode(platform: string): { bytecodePath: string; byteCount: number } {
  const env = { ...process.env, API_URL: loadBuildSettings().API_URL || PLACEHOLDER_API_URL };
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // The same options as the Gradle and Xcode release builds.
  const bundleOptions = ['--entry-file=index.js', '--dev=false', '--minify=false'];
  const outputOptions = [
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ];
  execFileSync(
    'react-native',
    ['bundle', `--platform=${platform}`, ...bundleOptions, ...outputOptions],
    { env, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const developmentSources = listDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  return { bytecodePath, byteCount: fs.statSync(bytecodePath).size };
}
