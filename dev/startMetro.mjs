// Runs Metro with the middleware of `react-native start`. That command also
// downloads the DevTools desktop app and asks GitHub for a newer release on
// every start, and has no option to turn either off.
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import Metro from 'metro';

const BANNER_EVENT_TYPES = ['initialize_started', 'dep_graph_loading'];
const host = 'localhost';
const config = await Metro.loadConfig();
const { port } = config.server;
const serverBaseUrl = `http://${host}:${port}`;

const appMiddleware = createDevServerMiddleware({
  host,
  port,
  watchFolders: config.watchFolders,
});
const debuggerMiddleware = createDevMiddleware({
  serverBaseUrl,
  unstable_experiments: { enableStandaloneFuseboxShell: false },
});

// The start-up banner would scroll the server's messages off the screen.
const reporter = {
  update: event => {
    if (!BANNER_EVENT_TYPES.includes(event.type)) {
      config.reporter.update(event);
    }
  },
};

await Metro.runServer(
  { ...config, reporter },
  {
    unstable_extraMiddleware: [
      appMiddleware.middleware,
      debuggerMiddleware.middleware,
    ],
    websocketEndpoints: {
      ...appMiddleware.websocketEndpoints,
      ...debuggerMiddleware.websocketEndpoints,
    },
    onError: error => {
      console.error(`Metro cannot listen on port ${port}: ${error.message}`);
      process.exit(1);
    },
  },
);
