export const browserNetwork = {
  subscribe: listener => {
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity);
    window.addEventListener('offline', reportConnectivity);
    return () => {
      window.removeEventListener('online', reportConnectivity);
      window.removeEventListener('offline', reportConnectivity);
    };
  },
};
