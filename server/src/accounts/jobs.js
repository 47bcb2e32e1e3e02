import { purgeExpiredCodes, sendMailedCode } from './mailedCodes.js';

export const accountJobs = {
  sendMailedCode: { run: sendMailedCode },
  purgeExpiredCodes: { schedule: '23 * * * *', run: purgeExpiredCodes },
};
