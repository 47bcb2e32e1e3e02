import { requireRecord } from '../lib/errors.js';
import { normalizeText, parseRequiredText } from '../lib/text.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';
import { createStaffError } from '../staff/staffErrorCodes.js';

const PARSER_BY_FIELD = {
  nameEn: parseRequiredText,
  nameFr: parseRequiredText,
  descriptionEn: normalizeText,
  descriptionFr: normalizeText,
  priceEurMinor: amountMinor => amountMinor,
  priceXofMinor: amountMinor => amountMinor,
};

function parsePlanFields(body) {
  return Object.fromEntries(
    Object.entries(PARSER_BY_FIELD)
      .filter(([field]) => field in body)
      .map(([field, parseValue]) => [field, parseValue(body[field], field)]),
  );
}

function createPlan({ database }, staffUser, body) {
  return database.transaction(async transaction => {
    const sortOrder = transaction('membership_plans').select(
      transaction.raw('max(sort_order) + 1'),
    );
    const [plan] = await transaction('membership_plans')
      .insert({ ...parsePlanFields(body), sortOrder })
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
    const plan = requireRecord(
      await transaction('membership_plans')
        .where({ id })
        .forNoKeyUpdate()
        .first(),
      'Plan',
    );
    if (body.version && body.version !== plan.version) {
      throw createStaffError(
        'version_conflict',
        `version must be ${plan.version}, received ${body.version}`,
      );
    }
    const fields = parsePlanFields(body);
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
