/** @type {import('./stackRoutes').StackRoute[]} */
export const readingRoutes = [];
