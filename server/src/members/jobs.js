export const memberJobs = {};
