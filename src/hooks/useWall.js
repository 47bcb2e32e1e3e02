import { PERSISTED } from '../api/queryPersistence';
import { fetchWallPage } from '../services/wallService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';

const wallKeys = { buildList: projectId => ['wall', { projectId }] };

/** The whole wall, or the entries of one project. */
export const useWall = projectId => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: wallKeys.buildList(projectId),
    fetchPage: page => fetchWallPage(apiClient, { projectId, ...page }),
    meta: PERSISTED,
  });
};
