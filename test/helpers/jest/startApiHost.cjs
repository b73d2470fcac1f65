const { fork } = require('node:child_process');
const { once } = require('node:events');

/** The server cannot run under the React Native preset, so it runs in a process of its own. */
module.exports = async function startApiHost() {
  const apiHost = fork(require.resolve('./apiHost.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.apiHostExit = once(apiHost, 'exit');
  const [url] = await Promise.race([once(apiHost, 'message'), globalThis.apiHostExit]);
  if (typeof url !== 'string') throw new Error('the API host exited before it was listening');
  process.env.API_HOST_URL = url;
  globalThis.apiHost = apiHost;
};
