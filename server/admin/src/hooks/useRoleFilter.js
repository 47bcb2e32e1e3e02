import { useGetIdentity } from 'react-admin';

/** Returns a predicate that drops `adminOnly` entries for an editor. */
export function useRoleFilter() {
  const { identity } = useGetIdentity();
  return entry => !entry.adminOnly || identity?.role === 'admin';
}
