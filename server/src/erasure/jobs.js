export const erasureJobs = {};
