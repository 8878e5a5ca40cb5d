const { fork } = require('node:child_process');
const { join } = require('node:path');

/** The server cannot run under React Native's preset, so it gets a process, which ends with ours. */
module.exports = async function startHost() {
  const host = fork(join(__dirname, 'sandbox-host.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.SANDBOX_HOST_URL = await new Promise((resolve, reject) => {
    host.once('message', resolve);
    host.once('exit', () => reject(new Error('The server did not start.')));
  });
  host.unref();
  host.channel.unref();
};
