import deepmerge from '@mui/utils/deepmerge';
import {
  AlertTriangle,
  BarChart2,
  CreditCard,
  PieChart,
  Repeat,
} from 'react-feather';
import { CashCreate } from './CashCreate.jsx';
import en from './en.json';
import { expensesResource } from './expenses.jsx';
import fr from './fr.json';
import paymentsEn from './payments/en.json';
import paymentsFr from './payments/fr.json';
import { PaymentList, ReviewList } from './payments/PaymentLists.jsx';
import { PaymentPage } from './payments/PaymentPage.jsx';
import { TaskCards } from './TaskCards.jsx';
import { TotalsPage } from './TotalsPage.jsx';
import { transferAccountsResource } from './transferAccounts.jsx';

const restrictToAdmins = entries =>
  entries.map(entry => ({ ...entry, adminOnly: true }));

export const treasuryArea = {
  resources: restrictToAdmins([
    {
      name: 'payments',
      list: PaymentList,
      create: CashCreate,
      show: PaymentPage,
    },
    expensesResource,
    transferAccountsResource,
  ]),
  routes: restrictToAdmins([
    { path: '/payment-reviews', Component: ReviewList },
    { path: '/totals', Component: TotalsPage },
  ]),
  menuItems: restrictToAdmins([
    { label: 'payments.title', icon: CreditCard, to: '/payments' },
    { label: 'review.title', icon: AlertTriangle, to: '/payment-reviews' },
    { label: 'totals.title', icon: BarChart2, to: '/totals' },
    { label: 'expenses.title', icon: PieChart, to: '/expenses' },
    { label: 'transferAccounts.title', icon: Repeat, to: '/transfer-accounts' },
  ]).map(item => ({ ...item, section: 'money' })),
  dashboardCards: restrictToAdmins([{ Component: TaskCards }]),
  messages: { en: deepmerge(en, paymentsEn), fr: deepmerge(fr, paymentsFr) },
};
