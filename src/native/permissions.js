import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

const FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT = 33;
const PROMPT_RECORD_KEY = 'device/notificationPrompt';
const PROMPT_RECORD = JSON.stringify({ version: 1 });

// Android reports DENIED both before the first prompt and after a refusal, so the prompt is recorded.
const createNotificationsHandler = storage => {
  const canPrompt = async () =>
    Platform.OS === 'ios' ||
    (Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT &&
      !(await storage.getItem(PROMPT_RECORD_KEY)));

  return {
    async checkStatus() {
      const { status } = await checkNotifications();
      return status === RESULTS.DENIED && !(await canPrompt())
        ? RESULTS.BLOCKED
        : status;
    },
    async requestStatus() {
      const { status } = await requestNotifications(['alert', 'sound']);
      await storage.setItem(PROMPT_RECORD_KEY, PROMPT_RECORD);
      return status === RESULTS.DENIED ? RESULTS.BLOCKED : status;
    },
  };
};

const iosCameraHandler = {
  checkStatus: () => check(PERMISSIONS.IOS.CAMERA),
  requestStatus: () => request(PERMISSIONS.IOS.CAMERA),
};

// The system photo pickers and Android's camera app run outside this app and need no permission.
const unrestrictedHandler = {
  checkStatus: async () => RESULTS.GRANTED,
  requestStatus: async () => RESULTS.GRANTED,
};

const mapStatus = status => {
  if (status === RESULTS.DENIED) {
    return 'undetermined';
  }
  // UNAVAILABLE is not a refusal: the image picker reports the missing camera itself.
  return status === RESULTS.BLOCKED ? 'denied' : 'granted';
};

export const createPermissions = storage => {
  const handlersByName = {
    camera: Platform.OS === 'ios' ? iosCameraHandler : unrestrictedHandler,
    gallery: unrestrictedHandler,
    notifications: createNotificationsHandler(storage),
  };

  return {
    checkPermission: async name =>
      mapStatus(await handlersByName[name].checkStatus()),
    requestPermission: async name =>
      mapStatus(await handlersByName[name].requestStatus()),
    openSettings: () => openSettings('application'),
  };
};
