import { ProjectSpendingScreen } from '../screens/spending/ProjectSpendingScreen';
import { TransferInstructionsScreen } from '../screens/transfers/TransferInstructionsScreen';

/** @type {import('./stackRoutes').StackRoute[]} */
export const treasuryRoutes = [
  { name: 'TransferInstructions', component: TransferInstructionsScreen },
  { name: 'ProjectSpending', component: ProjectSpendingScreen },
];
