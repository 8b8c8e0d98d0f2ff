const { once } = require('node:events');

/** The API drops its database and exits when its stdin closes. */
module.exports = async function stopApi() {
  const { apiProcess } = global;
  if (apiProcess.exitCode === null && apiProcess.signalCode === null) {
    apiProcess.stderr.unpipe(process.stderr).resume();
    apiProcess.stdin.end();
    await once(apiProcess, 'exit');
  }
};
