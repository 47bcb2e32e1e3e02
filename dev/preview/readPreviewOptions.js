const DEFAULT_SERVER_URL =
  import.meta.env.VITE_SERVER_URL ?? 'http://localhost:4000';
const PERMISSION_NAMES = ['camera', 'gallery', 'notifications'];

/** Example: `?link=yiriwa://messages&notifications=denied`. */
export const readPreviewOptions = queryString => {
  const parameters = new URLSearchParams(queryString);

  return {
    serverUrl: parameters.get('serverUrl') ?? DEFAULT_SERVER_URL,
    initialUrl: parameters.get('link'),
    session: JSON.parse(parameters.get('session')),
    hasPdfViewer: parameters.get('hasPdfViewer') !== 'false',
    permissions: Object.fromEntries(
      [...parameters].filter(([name]) => PERMISSION_NAMES.includes(name)),
    ),
  };
};
