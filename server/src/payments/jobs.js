export const paymentJobs = {};
