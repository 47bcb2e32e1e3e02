import { Platform } from 'react-native';

/** Overrides the platform until the next jest.restoreAllMocks(). */
export const setPlatform = (platformName, version = 35) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};
