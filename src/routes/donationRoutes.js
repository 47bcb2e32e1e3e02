/** @type {import('./stackRoutes').StackRoute[]} */
export const donationRoutes = [];
