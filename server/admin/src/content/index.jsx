import en from './en.json';
import fr from './fr.json';
import { newsResource } from './news.jsx';
import { pagesResource } from './pages.jsx';
import { projectsResource } from './projects.jsx';
import { projectUpdatesResource } from './projectUpdates.jsx';
import { reportsResource } from './reports.jsx';

const resources = [
  projectsResource,
  projectUpdatesResource,
  newsResource,
  reportsResource,
  pagesResource,
];

export const contentArea = {
  resources,
  menuItems: resources.map(({ name, icon }) => ({
    section: 'content',
    label: `content.${name}.title`,
    icon,
    to: `/${name}`,
  })),
  messages: { en, fr },
};
