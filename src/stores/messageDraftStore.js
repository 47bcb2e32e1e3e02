export const messageDraftStore = {
  name: 'messageDraft',
  scope: 'account',
  version: 1,
  createState: set => ({ body: '', setBody: body => set({ body }) }),
};
