import { createEmitter } from './createEmitter';

/** `setConnected` reports a connectivity change. It blocks no request. */
export const createFakeNetwork = () => {
  const { subscribe, emit } = createEmitter();

  return { subscribe, setConnected: emit };
};
