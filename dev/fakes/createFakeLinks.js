import { createEmitter } from './createEmitter';

/** `initialUrl` launches the app; `emitUrl` delivers a link while it runs. */
export const createFakeLinks = ({ initialUrl = null } = {}) => {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];

  return {
    openedUrls,
    emitUrl: emit,
    openUrl: async url => {
      openedUrls.push(url);
    },
    getInitialUrl: async () => initialUrl,
    subscribe,
  };
};
