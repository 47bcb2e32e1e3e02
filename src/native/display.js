import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import {
  getBrightnessLevel,
  setBrightnessLevel,
} from 'react-native-brightness-newarch';

const FULL_LEVEL = 1;
// MainActivity hands brightness back to the system for any level below FULL_LEVEL.
const MAX_ANDROID_RESTORED_LEVEL = 0.99;

export const createDisplay = () => {
  let previousLevel = null;
  let lastOperation = Promise.resolve();

  // Operations run in call order, so that a restore never precedes the change it reverts.
  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  return {
    setFullBrightness: () =>
      enqueueOperation(async () => {
        previousLevel ??= await getBrightnessLevel();
        setBrightnessLevel(FULL_LEVEL);
      }),
    restoreBrightness: () =>
      enqueueOperation(() => {
        if (previousLevel !== null) {
          const maxLevel =
            Platform.OS === 'android' ? MAX_ANDROID_RESTORED_LEVEL : FULL_LEVEL;
          setBrightnessLevel(Math.min(previousLevel, maxLevel));
          previousLevel = null;
        }
      }),
    activateKeepAwake,
    deactivateKeepAwake,
  };
};
