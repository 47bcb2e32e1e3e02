const ICONS_BY_SLUG = new Map([
  ['who-we-are', 'users'],
  ['what-we-do', 'globe'],
  ['commitments', 'award'],
  ['faq', 'help-circle'],
  ['contact', 'mail'],
  ['privacy', 'shield'],
  ['terms', 'file-text'],
]);

export const getPageIcon = slug => ICONS_BY_SLUG.get(slug) ?? 'info';
