import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { StateView } from './StateView';
import { useAnnouncement } from './useAnnouncement';

const getKnownState = error => {
  if (error?.code === 'timeout') {
    return { name: 'timeout', icon: 'cloud-off' };
  }
  if (error?.isUnreachable) {
    return { name: 'offline', icon: 'wifi-off' };
  }
  return error?.status === 404 ? { name: 'notFound', icon: 'search' } : null;
};

/** Explains why a load failed and offers a retry. */
export const ErrorState = ({ error, onRetry, isRetrying = false }) => {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const state = getKnownState(error);
  const title = t(`states.${state?.name ?? 'error'}.title`);
  useAnnouncement(title);

  return (
    <StateView
      icon={state?.icon ?? 'alert-circle'}
      title={title}
      message={
        state ? t(`states.${state.name}.message`) : getErrorMessage(error)
      }
      action={{
        label: t('actions.retry'),
        icon: 'rotate-cw',
        busy: isRetrying,
        onPress: () => onRetry(),
      }}
    />
  );
};
