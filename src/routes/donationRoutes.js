import { PaymentStatusScreen } from '../screens/payments/PaymentStatusScreen';
import { ReceiptScreen } from '../screens/payments/ReceiptScreen';

/** @type {import('./stackRoutes').StackRoute[]} */
export const donationRoutes = [
  {
    name: 'PaymentStatus',
    component: PaymentStatusScreen,
    path: 'payments/:paymentId',
  },
  { name: 'Receipt', component: ReceiptScreen },
];
