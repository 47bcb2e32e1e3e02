import { DAY_MS } from '../../src/utils/durations';

const EXPIRING_DAY_COUNT = 30;

// 29 February has no anniversary in the following year.
const addOneYear = date =>
  `${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('-02-29', '-02-28')}`;

const getStatus = daysRemaining => {
  if (daysRemaining < 0) {
    return 'expired';
  }
  return daysRemaining <= EXPIRING_DAY_COUNT ? 'expiring' : 'active';
};

/**
 * A Membership that holds its dates in memory. It pays through the fake
 * `paymentGateway`, and each succeeded membership payment adds one year.
 * `period` is an earlier `{ startDate, endDate, planId }`.
 */
export const createFakeMembership = ({
  paymentGateway,
  period,
  today = new Date().toISOString().slice(0, 10),
}) => {
  const applyPayment = (current, { planId }) =>
    current?.endDate >= today
      ? { ...current, planId, endDate: addOneYear(current.endDate) }
      : { planId, startDate: today, endDate: addOneYear(today) };

  const getPeriod = () =>
    paymentGateway
      .listPayments()
      .filter(
        ({ kind, status }) => kind === 'membership' && status === 'succeeded',
      )
      .reduce(applyPayment, period);

  const join = (planId, paymentDetails) =>
    paymentGateway.createIntent(
      'membership',
      undefined,
      paymentDetails.currency,
      undefined,
      { ...paymentDetails, planId },
    );

  return {
    join,
    renew: paymentDetails =>
      join(paymentDetails.planId ?? getPeriod().planId, paymentDetails),

    async get() {
      const current = getPeriod();
      if (!current) {
        return {
          status: 'none',
          startDate: null,
          endDate: null,
          daysRemaining: null,
          memberNumber: null,
          planId: null,
        };
      }
      const daysRemaining =
        (Date.parse(current.endDate) - Date.parse(today)) / DAY_MS;
      return {
        ...current,
        daysRemaining,
        status: getStatus(daysRemaining),
        memberNumber: `M-${(period ?? current).startDate.slice(0, 4)}-00001`,
      };
    },
  };
};
