import { keepValue, parseFields } from '../content/parseFields.js';
import { lockVersion } from '../content/versions.js';
import { requireRecord } from '../lib/errors.js';
import { normalizeText, parseRequiredText } from '../lib/text.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';

const PARSER_BY_FIELD = {
  nameEn: parseRequiredText,
  nameFr: parseRequiredText,
  descriptionEn: normalizeText,
  descriptionFr: normalizeText,
  priceEurMinor: keepValue,
  priceXofMinor: keepValue,
};

function createPlan({ database }, staffUser, body) {
  return database.transaction(async transaction => {
    const sortOrder = transaction('membership_plans').select(
      transaction.raw('max(sort_order) + 1'),
    );
    const [plan] = await transaction('membership_plans')
      .insert({ ...parseFields(body, PARSER_BY_FIELD), sortOrder })
      .returning('*');
    await recordAuditEvent(transaction, staffUser, {
      action: 'create',
      resourceType: 'plan',
      resourceId: plan.id,
    });
    return plan;
  });
}

function updatePlan({ database }, staffUser, { id, body }) {
  return database.transaction(async transaction => {
    const plan = await lockVersion(transaction, 'membership_plans', {
      id,
      version: body.version,
    });
    const fields = parseFields(body, PARSER_BY_FIELD);
    const [updatedPlan] = await transaction('membership_plans')
      .where({ id })
      .update({ ...fields, version: plan.version + 1 })
      .returning('*');
    await recordAuditEvent(transaction, staffUser, {
      action: 'update',
      resourceType: 'plan',
      resourceId: id,
      changedFields: listChangedFields(plan, fields),
    });
    return updatedPlan;
  });
}

export function registerPlanRoutes(router, context) {
  const selectPlans = () =>
    context.database('membership_plans').orderBy(['sort_order', 'id']);

  router.get('/staff/plans', async (request, response) => {
    response.json({ items: await selectPlans(), nextCursor: null });
  });

  router.post('/staff/plans', async (request, response) => {
    response
      .status(201)
      .json(await createPlan(context, request.staffUser, request.body));
  });

  router.get('/staff/plans/:id', async (request, response) => {
    response.json(
      requireRecord(
        await selectPlans().where({ id: request.params.id }).first(),
        'Plan',
      ),
    );
  });

  router.patch(
    '/staff/plans/:id',
    async ({ staffUser, params, body }, response) => {
      response.json(
        await updatePlan(context, staffUser, { id: params.id, body }),
      );
    },
  );
}
