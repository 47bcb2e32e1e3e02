import { useLatestNewsPrefetch } from '../hooks/useLatestNewsPrefetch';
import { useMemberCardSync } from '../hooks/useMemberCardSync';
import { usePendingPaymentRecovery } from '../hooks/usePendingPaymentRecovery';
import { useDeepLinks } from './useDeepLinks';

/** Runs the hooks that belong to no screen. Mounted once navigation is ready. */
export const BackgroundTasks = () => {
  useDeepLinks();
  usePendingPaymentRecovery();
  useMemberCardSync();
  useLatestNewsPrefetch();
  return null;
};
