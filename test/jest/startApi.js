const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

async function isHealthy(apiUrl) {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the API and gives its address to the tests in `TEST_API_URL`. */
module.exports = async function startApi() {
  const apiProcess = spawn('poetry', ['run', 'python', '-m', 'dev.temporary_api'], {
    cwd: path.join(__dirname, '../../server'),
  });
  let output = '';
  let errorOutput = '';
  apiProcess.stdout.on('data', chunk => (output += chunk));
  apiProcess.stderr.on('data', chunk => (errorOutput += chunk));
  await once(apiProcess, 'spawn');

  const getApiUrl = () => output.match(/^(http:\S+)\n/m)?.[1];
  while (!getApiUrl() || !(await isHealthy(getApiUrl()))) {
    if (apiProcess.exitCode !== null || apiProcess.signalCode !== null) {
      throw new Error(`The API exited before it was ready:\n${errorOutput}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  apiProcess.stderr.pipe(process.stderr);
  process.env.TEST_API_URL = getApiUrl();
  global.apiProcess = apiProcess;
};
