export function getPlanName(payment, language) {
  return language === 'fr' ? payment.planNameFr : payment.planNameEn;
}

/** Converts a row of selectPaymentDetails to what its payer may see. */
export function serializePayment(payment, language) {
  return {
    id: payment.id,
    kind: payment.kind,
    status: payment.status,
    method: payment.method,
    amountMinor: payment.amountMinor,
    refundedMinor: payment.refundedMinor,
    currency: payment.currency,
    createdAt: payment.createdAt,
    paidAt: payment.paidAt,
    receiptNumber: payment.receiptNumber,
    transferReference: payment.transferReference,
    payerName: payment.payerName,
    payerEmail: payment.payerEmail,
    underReview: payment.reviewReason !== null,
    checkoutUrl: payment.status === 'pending' ? payment.checkoutUrl : null,
    projectId: payment.projectId,
    projectTitle: payment.projectTitle,
    anonymous: payment.anonymous,
    displayName: payment.displayName,
    publicMessage: payment.publicMessage,
    planId: payment.planId,
    planName: getPlanName(payment, language),
  };
}
