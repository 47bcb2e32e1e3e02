import { getFoundationTotals } from '../donations/totals.js';
import { listRecentWallEntries } from '../donations/wall.js';
import { listNews } from '../news/repository.js';
import { listFeaturedProjects } from '../projects/repository.js';
import { serializeProjectSummary } from '../projects/serialization.js';

const LATEST_NEWS_COUNT = 3;
const RECENT_DONATION_COUNT = 3;

export function registerHomeRoutes(router, context) {
  const { database, config } = context;

  router.get('/home', async (request, response) => {
    const [projects, news, recentDonations, donationTotals] = await Promise.all(
      [
        listFeaturedProjects(database),
        listNews(context, { limit: LATEST_NEWS_COUNT }),
        listRecentWallEntries(database, { count: RECENT_DONATION_COUNT }),
        getFoundationTotals(database),
      ],
    );
    response.json({
      featuredProjects: projects.map(project =>
        serializeProjectSummary(config, project),
      ),
      latestNews: news.items,
      recentDonations,
      donationTotals,
    });
  });
}
