import { useMemberCardSync } from '../hooks/useMemberCardSync';
import { usePendingPaymentRecovery } from '../hooks/usePendingPaymentRecovery';
import { useProfileSync } from '../hooks/useProfileSync';
import { useDeepLinks } from './useDeepLinks';

/** Runs the hooks that belong to no screen. Mounted once navigation is ready. */
export const BackgroundTasks = () => {
  useDeepLinks();
  usePendingPaymentRecovery();
  useProfileSync();
  useMemberCardSync();
  return null;
};
