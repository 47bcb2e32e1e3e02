import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import {
  IOS_GALLERY_DISMISSAL_MS,
  imagePicker,
} from '../../src/native/imagePicker';
import { setPlatform } from './setPlatform';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const buildResponse = type => ({
  assets: [{ uri: 'file:///photo', fileSize: 2000, type }],
});

beforeEach(() => setPlatform('android'));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
])(
  '%s returns a downscaled, re-encoded photo',
  async (source, launchPicker) => {
    launchPicker.mockResolvedValueOnce(buildResponse('image/jpeg'));
    expect(await imagePicker.pickPhoto(source)).toEqual({
      uri: 'file:///photo',
      sizeBytes: 2000,
      formDataPart: {
        uri: 'file:///photo',
        type: 'image/jpeg',
        name: 'photo.jpg',
      },
    });
    expect(launchPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({
        maxWidth: 1024,
        maxHeight: 1024,
        quality: 0.8,
      }),
    );
  },
);

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('uploads %s as %s', async (type, expectedType) => {
  launchImageLibrary.mockResolvedValueOnce(buildResponse(type));
  expect((await imagePicker.pickPhoto('gallery')).formDataPart.type).toBe(
    expectedType,
  );
});

test('resolves only after the iOS gallery has closed', async () => {
  setPlatform('ios');
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValueOnce(buildResponse('image/jpg'));
  const onPick = jest.fn();
  imagePicker.pickPhoto('gallery').then(onPick);

  await jest.advanceTimersByTimeAsync(IOS_GALLERY_DISMISSAL_MS - 1);
  expect(onPick).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onPick).toHaveBeenCalledTimes(1);
});

test('resolves with null when cancelled', async () => {
  launchCamera.mockResolvedValueOnce({ didCancel: true });
  expect(await imagePicker.pickPhoto('camera')).toBeNull();
});

test.each([
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'picker_failed'],
  [{ assets: [] }, 'picker_failed'],
])('rejects the response %j with %s', async (response, code) => {
  launchCamera.mockResolvedValueOnce(response);
  await expect(imagePicker.pickPhoto('camera')).rejects.toMatchObject({ code });
});
