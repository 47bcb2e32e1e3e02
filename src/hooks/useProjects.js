import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchProject, fetchProjectPage } from '../services/projectService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';

export const projectKeys = {
  buildList: filters => ['projects', 'list', filters],
  buildDetail: projectId => ['projects', 'detail', projectId],
};

/** @param {{ domain?: string, status?: string, acceptsDonations?: boolean }} filters */
export const useProjectList = filters => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: projectKeys.buildList(filters),
    fetchPage: page => fetchProjectPage(apiClient, { ...filters, ...page }),
    meta: PERSISTED,
  });
};

/** Disabled while `projectId` is null. */
export const useProject = projectId => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: projectKeys.buildDetail(projectId),
    queryFn: ({ signal }) => fetchProject(apiClient, { projectId, signal }),
    enabled: Boolean(projectId),
    meta: PERSISTED,
  });
};
