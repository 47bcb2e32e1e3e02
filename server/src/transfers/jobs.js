export const transferJobs = {};
