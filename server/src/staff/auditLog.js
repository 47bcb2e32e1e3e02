/**
 * Records a staff write or export, in the transaction that performs it.
 * `changedFields` holds field names and never their values.
 */
export async function recordAuditEvent(
  transaction,
  staffUser,
  { action, resourceType, resourceId, changedFields = [] },
) {
  await transaction('audit_events').insert({
    staffUserId: staffUser.id,
    action,
    resourceType,
    resourceId,
    changedFields,
  });
}
