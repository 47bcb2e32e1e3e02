import { getFoundationTotals } from '../donations/totals.js';
import { listWallEntries } from '../donations/wall.js';
import { listNews } from '../news/repository.js';
import { listFeaturedProjects } from '../projects/repository.js';
import { serializeProjectSummary } from '../projects/serialization.js';

const LATEST_NEWS_COUNT = 3;
const RECENT_DONATION_COUNT = 3;

export function registerHomeRoutes(router, context) {
  const { database, config } = context;

  router.get('/home', async (request, response) => {
    const [projects, news, wall, donationTotals] = await Promise.all([
      listFeaturedProjects(database),
      listNews(context, { limit: LATEST_NEWS_COUNT }),
      listWallEntries(database, { limit: RECENT_DONATION_COUNT }),
      getFoundationTotals(database),
    ]);
    response.json({
      featuredProjects: projects.map(project =>
        serializeProjectSummary(config, project),
      ),
      latestNews: news.items,
      recentDonations: wall.items,
      donationTotals,
    });
  });
}
