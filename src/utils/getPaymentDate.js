/** The timestamp that dates a payment: when the money arrived, or else when it was created. */
export const getPaymentDate = ({ paidAt, createdAt }) => paidAt ?? createdAt;
