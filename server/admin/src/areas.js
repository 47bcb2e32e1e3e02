import { administrationArea } from './administration/index.jsx';
import { contentArea } from './content/index.jsx';
import { dashboardArea } from './dashboard/index.jsx';
import { inboxArea } from './inbox/index.jsx';
import { membersArea } from './members/index.jsx';
import { treasuryArea } from './treasury/index.jsx';
import { wallArea } from './wall/index.jsx';

/**
 * An area is one part of the back office. `adminOnly` hides an entry from
 * editors; the server enforces roles on its own.
 *
 * @typedef {object} Area
 * @property {object[]} [resources] `<Resource>` props and `adminOnly`. `name` is the path under /staff/.
 * @property {object[]} [routes] `{ path, Component, adminOnly }`
 * @property {object[]} [menuItems] `{ section, label, icon, to or href, adminOnly, badgeField }`.
 *   `section` is overview, community, content, money or administration.
 * @property {object[]} [dashboardCards] `{ Component, adminOnly }`, shown among the attention cards.
 * @property {{ en: object, fr: object }} messages
 */
const AREAS = [
  dashboardArea,
  inboxArea,
  wallArea,
  contentArea,
  membersArea,
  treasuryArea,
  administrationArea,
];

export const listAreaEntries = key => AREAS.flatMap(area => area[key] ?? []);
