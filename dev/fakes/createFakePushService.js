import { createEmitter } from './createEmitter';

/** A PushService whose `emitPush(overrides)` delivers a test push while it is registered. */
export const createFakePushService = () => {
  const pushEmitter = createEmitter();

  const pushService = {
    isRegistered: false,
    register: async () => {
      pushService.isRegistered = true;
    },
    unregister: async () => {
      pushService.isRegistered = false;
    },
    onMessage: pushEmitter.subscribe,
    emitPush: overrides => {
      if (pushService.isRegistered) {
        pushEmitter.emit({
          id: 'test-push',
          kind: 'reply',
          title: 'Test push',
          body: 'Sent by the fake PushService',
          data: {},
          ...overrides,
        });
      }
    },
  };
  return pushService;
};
