export const usePendingPaymentRecovery = () => {};
