const fs = require('node:fs');
const path = require('node:path');

/** The environment variables that Babel writes into the app as `process.env.NAME`. */
const BUILD_SETTING_NAMES = ['API_URL', 'API_PORT', 'SENTRY_DSN'];

/** Also loads `.env`, because Xcode and Android Studio do not inherit a shell's variables. */
function loadBuildSettings() {
  const envFilePath = path.join(__dirname, '.env');
  if (fs.existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return Object.fromEntries(BUILD_SETTING_NAMES.map(name => [name, process.env[name]]));
}

function assertReleaseSettings({ API_URL = '' }) {
  if (!URL.canParse(API_URL) || new URL(API_URL).protocol !== 'https:') {
    throw new Error(`A release build needs API_URL to be an https:// address, got "${API_URL}".`);
  }
}

module.exports = { assertReleaseSettings, loadBuildSettings };
