import { getRequestLanguage, getTranslator } from '../lib/i18n.js';
import { selectImageSize } from '../lib/imageSizes.js';
import { compileTemplate } from '../lib/templates.js';
import { sendWebPage } from '../lib/webPages.js';
import { getFoundationSettings } from '../settings/repository.js';
import { ARTICLE_SOURCES } from './articles.js';
import { getShareUrl } from './urls.js';

const renderArticle = compileTemplate(new URL('article.hbs', import.meta.url));

// Visitors may be on a slow network, and link previews refuse heavy images.
const selectMediumImages = text => selectImageSize(text, 'medium');

async function listStoreLinks(database) {
  const { playStoreUrl, appStoreUrl } = await getFoundationSettings(database);
  return [
    { label: 'Google Play', url: playStoreUrl },
    { label: 'App Store', url: appStoreUrl },
  ].filter(({ url }) => url);
}

export function registerSharingWebRoutes(router, context) {
  for (const [collection, { isValidId, loadArticle }] of Object.entries(
    ARTICLE_SOURCES,
  )) {
    router.get(`/${collection}/:id`, async (request, response, next) => {
      const { id } = request.params;
      if (!isValidId(id)) {
        return next();
      }
      const language = getRequestLanguage(request);
      const t = getTranslator(language, 'sharing');
      const article = await loadArticle(context, id, language);
      const imageUrl = article.imageUrl && selectMediumImages(article.imageUrl);

      response.set('Cache-Control', 'no-cache');
      sendWebPage(response, {
        language,
        title: article.title,
        openGraph: {
          site_name: 'Yiriwa',
          type: 'article',
          title: article.title,
          description: article.description,
          url: getShareUrl(context.config, collection, id),
          ...(imageUrl && { image: imageUrl }),
        },
        contentHtml: renderArticle({
          ...article,
          imageUrl,
          bodyHtml: selectMediumImages(article.body),
          appUrl: `yiriwa://${collection}/${id}`,
          openLabel: t('open'),
          installTitle: t('install'),
          storeLinks: await listStoreLinks(context.database),
        }),
      });
    });
  }
}
