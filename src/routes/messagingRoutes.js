/** @type {import('./stackRoutes').StackRoute[]} */
export const messagingRoutes = [];
