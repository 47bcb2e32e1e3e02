export const treasuryArea = {
  resources: [],
  routes: [],
  menuItems: [],
  dashboardCards: [],
  messages: { en: {}, fr: {} },
};
