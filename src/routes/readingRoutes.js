import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { NewsListScreen } from '../screens/news/NewsListScreen';
import { PageDetailScreen } from '../screens/pages/PageDetailScreen';
import { PagesScreen } from '../screens/pages/PagesScreen';
import { PdfViewerScreen } from '../screens/reports/PdfViewerScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';

/** @type {import('./stackRoutes').StackRoute[]} */
export const readingRoutes = [
  { name: 'NewsList', component: NewsListScreen, path: 'news' },
  { name: 'NewsDetail', component: NewsDetailScreen, path: 'news/:newsId' },
  { name: 'Reports', component: ReportsScreen, path: 'reports' },
  { name: 'PdfViewer', component: PdfViewerScreen },
  { name: 'Pages', component: PagesScreen, path: 'pages' },
  { name: 'PageDetail', component: PageDetailScreen, path: 'pages/:slug' },
  { name: 'Search', component: SearchScreen },
];
