import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useFlagDonation } from '../../hooks/useWallFlags';
import { colors, radii } from '../../theme';

export const FlagEntrySheet = ({ entry, displayName, onClose }) => {
  const { t } = useTranslation('reading');
  const isOffline = useIsOffline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const mutation = useFlagDonation(entry.id, {
    onFlagged: () => {
      onClose();
      showToast(t('flags.sent'));
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('flags.title')}
      message={t('flags.message')}
      confirmLabel={t('flags.confirm')}
      busy={mutation.isPending}
      disabled={isOffline}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <ListRow
        title={displayName}
        titleVariant="bodyStrong"
        subtitle={entry.publicMessage}
        style={styles.entry}
      />
      {isOffline && (
        <Notice tone="warning" icon="wifi-off" message={t('flags.offline')} />
      )}
      {mutation.isError && !isOffline && (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      )}
    </ConfirmSheet>
  );
};

const styles = StyleSheet.create({
  entry: { borderRadius: radii.input, backgroundColor: colors.background },
});
