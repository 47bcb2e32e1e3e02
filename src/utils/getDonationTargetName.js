/** Names what a donation supports. An unpublished project has an id but no title. */
export const getDonationTargetName = ({ projectId, projectTitle }, t) =>
  projectTitle ??
  (projectId ? t('donations:wall.unlistedProject') : t('common:generalFund'));
