import { getActionFromState, getStateFromPath } from '@react-navigation/native';

const URL_PREFIX = 'yiriwa://';

/** Returns the navigation action for a yiriwa:// URL, or undefined when no route matches. */
export const buildLinkAction = (url, routes) => {
  if (!url?.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const stackPaths = routes
    .filter(({ path }) => path)
    .map(({ name, path }) => [name, path]);
  const config = {
    screens: {
      Tabs: { screens: { Messages: 'messages' } },
      ...Object.fromEntries(stackPaths),
    },
  };
  const state = getStateFromPath(url.slice(URL_PREFIX.length), config);
  return state && getActionFromState(state, config);
};
