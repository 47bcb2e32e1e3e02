/** @type {import('./stackRoutes').StackRoute[]} */
export const accountRoutes = [];
