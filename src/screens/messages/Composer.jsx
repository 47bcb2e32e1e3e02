import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../hooks/useAdapters';
import { useConfig } from '../../hooks/useConfig';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePersistedStore } from '../../hooks/usePersistedStore';
import { messageDraftStore } from '../../stores/messageDraftStore';
import { outboxStore } from '../../stores/outboxStore';
import { radii, sizes, spacing } from '../../theme';
import { countCodePoints } from '../../utils/countCodePoints';

const FIELD_HEIGHT = 48;

/** Owns the draft, so that typing re-renders nothing else. */
export const Composer = ({ onSend }) => {
  const { t } = useTranslation('messaging');
  const { formatNumber } = useFormatters();
  const { generateId } = useAdapters();
  const isOffline = useIsOffline();
  const permission = useNotificationPermission();
  const { body: draft, setBody: setDraft } = usePersistedStore(
    messageDraftStore,
    state => state,
  );
  const addEntry = usePersistedStore(outboxStore, state => state.addEntry);

  // Until the configuration has loaded, only the server enforces the limit.
  const maxLength = useConfig().data?.limits.messageMaxLength ?? Infinity;
  const body = draft.trim();
  const codePointCount = countCodePoints(body);
  const isTooLong = codePointCount > maxLength;

  const sendDraft = () => {
    addEntry({
      clientMessageId: generateId(),
      body,
      sentAt: new Date().toISOString(),
    });
    setDraft('');
    onSend();
    // The user now waits for a reply, which gives the prompt its purpose.
    if (permission.status === 'undetermined') {
      permission.requestPermission();
    }
  };

  return (
    <>
      {isOffline && (
        <AppText variant="small" color="textMuted" align="center">
          {t('composer.offline')}
        </AppText>
      )}
      {isTooLong && (
        <FieldError
          message={t('composer.tooLong', {
            length: formatNumber(codePointCount),
            limit: formatNumber(maxLength),
          })}
        />
      )}
      <View style={styles.row}>
        <TextField
          hideLabel
          multiline
          label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft}
          onChangeText={setDraft}
          style={styles.field}
          frameStyle={styles.frame}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('composer.send')}
          disabled={isOffline || !body || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  frame: { minHeight: FIELD_HEIGHT, borderRadius: radii.sheet },
  input: { paddingVertical: 13 },
  sendButton: { marginBottom: (FIELD_HEIGHT - sizes.touchTarget) / 2 },
});
