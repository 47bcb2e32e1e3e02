import { setTimeout } from 'node:timers/promises';

/** A fetched query is saved from a zero-delay timer, which fires before this one. */
export const waitForPendingWrites = () => setTimeout(1);
