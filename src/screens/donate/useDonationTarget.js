import { useState } from 'react';

import { useProject } from '../../hooks/useProjects';

/**
 * Resolves the form's `projectId`. `project` is null for the general fund, which also
 * replaces a project that has closed or been withdrawn (`isClosed`).
 * A project from the picker shows at once, before its own request completes.
 */
export const useDonationTarget = (projectId, onChange) => {
  const query = useProject(projectId);
  const [pickedProject, setPickedProject] = useState(null);

  const project =
    query.data ?? (pickedProject?.id === projectId ? pickedProject : null);
  const isClosed =
    query.error?.status === 404 || project?.acceptsDonations === false;

  return {
    query,
    project: isClosed ? null : project,
    isClosed,
    isResolved: !projectId || isClosed || Boolean(project),
    selectProject: nextProject => {
      setPickedProject(nextProject);
      onChange(nextProject?.id ?? null);
    },
  };
};
