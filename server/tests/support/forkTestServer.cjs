const { fork } = require('node:child_process');
const path = require('node:path');

/**
 * Starts createTestServer, with a running job worker, in a child process, for
 * the app's Jest suites and Playwright. `runFixture(name, ...args)` calls a
 * function of tests/fixtures/ with the test server as its first argument.
 */
async function forkTestServer(options = {}) {
  const child = fork(
    path.join(__dirname, 'forkedServer.js'),
    [JSON.stringify(options)],
    { execArgv: [] },
  );
  const exited = new Promise(resolve => child.once('exit', resolve));
  const { url } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(exitCode =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });

  const pendingCalls = new Map();
  child.on('message', ({ callId, result, errorText }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    return errorText ? reject(new Error(errorText)) : resolve(result);
  });

  let lastCallId = 0;
  return {
    url,
    runFixture: (fixtureName, ...fixtureArguments) =>
      new Promise((resolve, reject) => {
        lastCallId += 1;
        pendingCalls.set(lastCallId, { resolve, reject });
        child.send({ callId: lastCallId, fixtureName, fixtureArguments });
      }),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}

module.exports = { forkTestServer };
