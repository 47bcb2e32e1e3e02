export function createHttpPaymentProvider() {}
