/**
 * Every permission starts as 'undetermined' and its prompt is accepted.
 * `setStatus` acts as the phone's settings do, and `setPromptResult` decides
 * the user's answer to the prompt.
 */
export const createFakePermissions = (initialStatuses = {}) => {
  const statuses = new Map(Object.entries(initialStatuses));
  const promptResults = new Map();
  const getStatus = name => statuses.get(name) ?? 'undetermined';

  const permissions = {
    promptedNames: [],
    openSettingsCount: 0,
    setStatus: (name, status) => {
      statuses.set(name, status);
    },
    setPromptResult: (name, status) => {
      promptResults.set(name, status);
    },
    checkPermission: async name => getStatus(name),
    requestPermission: async name => {
      if (getStatus(name) === 'undetermined') {
        permissions.promptedNames.push(name);
        statuses.set(name, promptResults.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    openSettings: async () => {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
};
