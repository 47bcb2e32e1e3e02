import { accountRoutes } from './accountRoutes';
import { donationRoutes } from './donationRoutes';
import { messagingRoutes } from './messagingRoutes';
import { readingRoutes } from './readingRoutes';
import { treasuryRoutes } from './treasuryRoutes';

/**
 * @typedef {object} StackRoute Other properties are props of Stack.Screen (options, getId).
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} [path] Deep link path, such as 'projects/:projectId'.
 */

/** @type {StackRoute[]} */
export const stackRoutes = [
  ...donationRoutes,
  ...accountRoutes,
  ...readingRoutes,
  ...messagingRoutes,
  ...treasuryRoutes,
];
