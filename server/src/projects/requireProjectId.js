import { createFieldError } from '../lib/errors.js';

/**
 * Returns `projectId`, or null for the general fund, and keeps that project
 * from being deleted until `transaction` ends.
 */
export async function requireProjectId(transaction, projectId) {
  if (!projectId) {
    return null;
  }
  const project = await transaction('projects')
    .where({ id: projectId })
    .forKeyShare()
    .first('id');
  if (!project) {
    throw createFieldError(
      'projectId',
      'invalid',
      `projectId ${projectId} is not a project`,
    );
  }
  return projectId;
}
