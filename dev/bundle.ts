import { loadBuildSettings } from '../buildSettings';
import { buildBytecode, MAX_BYTECODE_BYTES, PLACEHOLDER_API_URL, platforms } from './releaseBundle';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

if (!loadBuildSettings().API_URL) {
  console.log(`API_URL is not set, so these bundles use ${PLACEHOLDER_API_URL}.`);
}
for (const platform of platforms) {
  const { bytecodePath, byteCount } = buildBytecode(platform);
  console.log(`${bytecodePath}: ${formatMegabytes(byteCount)}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}.`);
  }
}
