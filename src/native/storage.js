import AsyncStorage from '@react-native-async-storage/async-storage';

// The default instance is the only one that the library excludes from iCloud backups.
export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
