import { CreditCard, Inbox, Repeat, Smartphone } from 'react-feather';
import { buildChoices } from '../utils/buildChoices.js';

export const METHOD_ICONS = {
  card: CreditCard,
  wallet: Smartphone,
  transfer: Repeat,
  cash: Inbox,
};

export const METHOD_CHOICES = buildChoices(
  'payments.methods',
  Object.keys(METHOD_ICONS),
);
export const KIND_CHOICES = buildChoices('payments.kinds', [
  'donation',
  'membership',
]);
export const STATUS_CHOICES = buildChoices('statuses', [
  'pending',
  'succeeded',
  'refunded',
  'failed',
]);

export const getPurpose = (payment, translate) =>
  payment.planName ?? payment.projectTitle ?? translate('common.generalFund');
