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

const notificationsHandler = {
  async checkStatus() {
    const { status } = await checkNotifications();
    const hasPrompt =
      Platform.OS === 'ios' ||
      Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT;
    return status === RESULTS.DENIED && !hasPrompt ? RESULTS.BLOCKED : status;
  },
  requestStatus: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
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

const getHandler = name =>
  ({
    camera: Platform.OS === 'ios' ? iosCameraHandler : unrestrictedHandler,
    gallery: unrestrictedHandler,
    notifications: notificationsHandler,
  })[name];

export const createPermissions = () => {
  // Android's check reports DENIED both before the first prompt and after a refusal.
  const requestedNames = new Set();

  const mapStatus = (name, status) => {
    if (status === RESULTS.DENIED) {
      return requestedNames.has(name) ? 'denied' : 'undetermined';
    }
    // UNAVAILABLE is not a refusal: the image picker reports the missing camera itself.
    return status === RESULTS.BLOCKED ? 'denied' : 'granted';
  };

  return {
    checkPermission: async name =>
      mapStatus(name, await getHandler(name).checkStatus()),
    async requestPermission(name) {
      const status = await getHandler(name).requestStatus();
      requestedNames.add(name);
      return mapStatus(name, status);
    },
    openSettings: () => openSettings('application'),
  };
};
