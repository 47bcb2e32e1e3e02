import { keepValue, parseFields } from '../lib/parseFields.js';
import { normalizeText, parseRequiredText } from '../lib/text.js';
import { createRecordHandlers } from '../staff/recordHandlers.js';

const PARSER_BY_FIELD = {
  nameEn: parseRequiredText,
  nameFr: parseRequiredText,
  descriptionEn: normalizeText,
  descriptionFr: normalizeText,
  priceEurMinor: keepValue,
  priceXofMinor: keepValue,
};

/** Plans cannot be deleted, since payments and periods refer to them. */
export function registerStaffPlanRoutes(router, context) {
  router.get('/staff/plans', async (request, response) => {
    const items = await context
      .database('membership_plans')
      .orderBy(['sort_order', 'id']);
    response.json({ items, nextCursor: null });
  });

  const handlers = createRecordHandlers(context, {
    tableName: 'membership_plans',
    resourceType: 'plan',
    parseBody: (transaction, body) => parseFields(body, PARSER_BY_FIELD),
    buildInitialFields: transaction => ({
      sortOrder: transaction('membership_plans').select(
        transaction.raw('max(sort_order) + 1'),
      ),
    }),
  });
  router.post('/staff/plans', handlers.handleCreate);
  router.get('/staff/plans/:id', handlers.handleRead);
  router.patch('/staff/plans/:id', handlers.handleUpdate);
}
