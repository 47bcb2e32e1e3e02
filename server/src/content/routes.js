import { createFieldError } from '../lib/errors.js';
import { createStaffError } from '../staff/staffErrorCodes.js';
import {
  createContent,
  deleteContent,
  getContent,
  listContent,
  updateContent,
} from './service.js';

const FOREIGN_KEY_VIOLATION_CODE = '23503';

// Constraints decide these cases, so that they also hold between concurrent requests.
function throwSaveError(error) {
  if (error.constraint === 'pages_slug_language_key') {
    throw createFieldError(
      'slug',
      'slug_taken',
      'slug already names a page in this language',
    );
  }
  if (error.constraint === 'project_updates_project_id_fkey') {
    throw createFieldError(
      'projectId',
      'invalid',
      'projectId must name a project',
    );
  }
  throw error;
}

function throwDeletionError(error) {
  throw error.code === FOREIGN_KEY_VIOLATION_CODE
    ? createStaffError(
        'project_in_use',
        'A project with donations or expenses cannot be deleted',
      )
    : error;
}

/** Registers the list, create, read, update and delete routes of a ContentType under `path`. */
export function registerContentRoutes(
  router,
  context,
  { path, ...contentType },
) {
  router.get(path, async (request, response) => {
    response.json(await listContent(context, contentType, request.query));
  });

  router.post(path, async (request, response) => {
    const body = {
      ...contentType.getDefaults?.(context, request),
      ...request.body,
    };
    const id = await createContent(context, contentType, {
      staffUser: request.staffUser,
      body,
    }).catch(throwSaveError);
    response.status(201).json(await getContent(context, contentType, id));
  });

  router.get(`${path}/:id`, async (request, response) => {
    response.json(await getContent(context, contentType, request.params.id));
  });

  router.patch(
    `${path}/:id`,
    async ({ staffUser, params: { id }, body }, response) => {
      await updateContent(context, contentType, { staffUser, id, body }).catch(
        throwSaveError,
      );
      response.json(await getContent(context, contentType, id));
    },
  );

  router.delete(
    `${path}/:id`,
    async ({ staffUser, params: { id } }, response) => {
      await deleteContent(context, contentType, { staffUser, id }).catch(
        throwDeletionError,
      );
      response.status(204).end();
    },
  );
}
