import { sendTransferInstructions } from './instructionsMail.js';

export const transferJobs = {
  sendTransferInstructions: { run: sendTransferInstructions },
};
