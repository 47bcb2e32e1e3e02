import { PaymentStatusScreen } from '../screens/payments/PaymentStatusScreen';
import { ReceiptScreen } from '../screens/payments/ReceiptScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { DonationWallScreen } from '../screens/wall/DonationWallScreen';

/** @type {import('./stackRoutes').StackRoute[]} */
export const donationRoutes = [
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    path: 'projects/:projectId',
  },
  { name: 'DonationWall', component: DonationWallScreen },
  {
    name: 'PaymentStatus',
    component: PaymentStatusScreen,
    path: 'payments/:paymentId',
  },
  { name: 'Receipt', component: ReceiptScreen },
];
