export const membersArea = {
  resources: [],
  routes: [],
  menuItems: [],
  dashboardCards: [],
  messages: { en: {}, fr: {} },
};
