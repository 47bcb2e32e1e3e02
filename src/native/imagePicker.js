import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  cameraType: 'front',
  // At this size even an incompressible PNG stays below the 5 MB upload limit.
  maxWidth: 1024,
  maxHeight: 1024,
  // A quality below 1 forces re-encoding, which also converts HEIC to JPEG.
  quality: 0.8,
};

// The iOS gallery returns its photo while it is still closing. UIKit ignores the
// dismissal of the Modal below it during that time, which leaves the Modal stuck.
export const IOS_GALLERY_DISMISSAL_MS = 600;

const waitForGalleryDismissal = () =>
  new Promise(resolve => setTimeout(resolve, IOS_GALLERY_DISMISSAL_MS));

const ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

const createPickerError = (source, { errorCode, errorMessage }) =>
  Object.assign(
    new Error(
      `Image picker failed for source ${source}: ${errorMessage ?? errorCode}`,
    ),
    { code: ERROR_CODES[errorCode] ?? 'picker_failed' },
  );

// The library reports 'image/jpg' on iOS, and can report the source's type on Android.
const createFormDataPart = ({ uri, type }) =>
  type === 'image/png'
    ? { uri, type, name: 'photo.png' }
    : { uri, type: 'image/jpeg', name: 'photo.jpg' };

export const imagePicker = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw createPickerError(source, response);
    }
    if (Platform.OS === 'ios' && source === 'gallery') {
      await waitForGalleryDismissal();
    }
    return {
      uri: asset.uri,
      sizeBytes: asset.fileSize,
      formDataPart: createFormDataPart(asset),
    };
  },
};
