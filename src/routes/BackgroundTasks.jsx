import { useMemberCardSync } from '../hooks/useMemberCardSync';
import { usePendingPaymentRecovery } from '../hooks/usePendingPaymentRecovery';
import { useDeepLinks } from './useDeepLinks';
import { useNotificationPresses } from './useNotificationPresses';

/** Runs the hooks that belong to no screen. Mounted once navigation is ready. */
export const BackgroundTasks = () => {
  useDeepLinks();
  useNotificationPresses();
  usePendingPaymentRecovery();
  useMemberCardSync();
  return null;
};
