import { sendMemberInvitation } from './invitations.js';

export const memberJobs = {
  sendMemberInvitation: { run: sendMemberInvitation },
};
