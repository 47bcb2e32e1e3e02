const ACCOUNT_KEY_PREFIX = 'account';

/**
 * Builds the key of a query that holds the signed-in user's data. Such a query is
 * disabled for visitors, and erased from memory and storage when the session ends.
 */
export const buildAccountKey = (...parts) => [ACCOUNT_KEY_PREFIX, ...parts];

export const isAccountKey = queryKey => queryKey[0] === ACCOUNT_KEY_PREFIX;
