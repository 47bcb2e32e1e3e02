/** With `isBrightnessFailing` true, both brightness calls reject. */
export const createFakeDisplay = ({ isBrightnessFailing = false } = {}) => {
  const changeBrightness = async isFullBrightness => {
    if (display.isBrightnessFailing) {
      throw new Error('Screen brightness is unavailable');
    }
    display.isFullBrightness = isFullBrightness;
  };

  const display = {
    isBrightnessFailing,
    isFullBrightness: false,
    isKeepAwakeActive: false,
    setFullBrightness: () => changeBrightness(true),
    restoreBrightness: () => changeBrightness(false),
    activateKeepAwake: () => {
      display.isKeepAwakeActive = true;
    },
    deactivateKeepAwake: () => {
      display.isKeepAwakeActive = false;
    },
  };
  return display;
};
