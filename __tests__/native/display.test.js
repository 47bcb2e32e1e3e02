import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  getBrightnessLevel,
  setBrightnessLevel,
} from 'react-native-brightness-newarch';

import { createDisplay } from '../../src/native/display';
import { setPlatform } from './setPlatform';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-brightness-newarch', () => ({
  getBrightnessLevel: jest.fn(),
  setBrightnessLevel: jest.fn(),
}));

let display;
let brightnessLevel;

beforeEach(() => {
  display = createDisplay();
  brightnessLevel = 0.3;
  getBrightnessLevel.mockImplementation(async () => brightnessLevel);
  setBrightnessLevel.mockImplementation(level => {
    brightnessLevel = level;
  });
});

afterEach(() => jest.restoreAllMocks());

test('sets full brightness', async () => {
  await display.setFullBrightness();
  expect(brightnessLevel).toBe(1);
});

test('restores the original level after repeated calls', async () => {
  await display.setFullBrightness();
  await display.setFullBrightness();
  await display.restoreBrightness();
  expect(brightnessLevel).toBe(0.3);
});

test('restores the original level when calls overlap', async () => {
  await Promise.all([
    display.setFullBrightness(),
    display.restoreBrightness(),
    display.setFullBrightness(),
    display.restoreBrightness(),
  ]);
  expect(brightnessLevel).toBe(0.3);
});

test('changes nothing when the level cannot be read', async () => {
  getBrightnessLevel.mockRejectedValueOnce(
    new Error('No current activity found'),
  );
  await expect(display.setFullBrightness()).rejects.toThrow(
    'No current activity found',
  );
  await display.restoreBrightness();
  expect(brightnessLevel).toBe(0.3);
});

test('leaves full brightness on an Android phone that reports a level above 1', async () => {
  setPlatform('android');
  brightnessLevel = 2047 / 255;
  await display.setFullBrightness();
  await display.restoreBrightness();
  expect(brightnessLevel).toBeLessThan(1);
});

test('activates and deactivates keep-awake', () => {
  display.activateKeepAwake();
  display.deactivateKeepAwake();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
