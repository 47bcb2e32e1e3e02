const teardowns = [];

/** Runs `teardown` after the current test, once its tree is unmounted. */
export const addTeardown = teardown => {
  teardowns.push(teardown);
};

export const runTeardowns = async () => {
  while (teardowns.length > 0) {
    await teardowns.pop()();
  }
};
