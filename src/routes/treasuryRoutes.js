/** @type {import('./stackRoutes').StackRoute[]} */
export const treasuryRoutes = [];
