/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProjectList']>} */
export const fetchProjectPage = async (apiClient, { signal, ...params }) => {
  const response = await apiClient.get('/projects', { params, signal });
  return response.data;
};

/** @returns {Promise<Schemas['Project']>} */
export const fetchProject = async (apiClient, { projectId, signal }) => {
  const response = await apiClient.get(
    `/projects/${encodeURIComponent(projectId)}`,
    { signal },
  );
  return response.data;
};
