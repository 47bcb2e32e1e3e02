/** The plan, the project or the general fund. An unpublished project has no title. */
export const getPaymentPurpose = (payment, t) => {
  if (payment.kind === 'membership') {
    return payment.planName;
  }
  return payment.projectId ? payment.projectTitle : t('common:generalFund');
};
