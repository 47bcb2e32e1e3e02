import NetInfo from '@react-native-community/netinfo';

export const createNetwork = serverUrl => {
  // The app probes the server itself. NetInfo's own probe would contact Google by default.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityShouldRun: () => false,
  });

  return {
    // isConnected is null while the connection type is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
};
