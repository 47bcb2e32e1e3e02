import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SubmitButton } from '../../components/SubmitButton';
import { useToast } from '../../components/Toast';
import { useServerForm } from '../../hooks/useServerForm';
import { useSaveTransferSender } from '../../hooks/useTransfer';

// Both fields are optional, and the server checks their format.
const RULES = { phone: z.string(), transactionId: z.string() };

/** The form's state outlives the sheet, so that closing it loses no text. */
export const SenderDetails = ({ transfer }) => {
  const { t } = useTranslation('treasury');
  const showToast = useToast();
  const { mutateAsync: saveSender } = useSaveTransferSender(transfer.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const transactionIdRef = useRef(null);
  const { senderPhone, transactionId } = transfer;
  const savedDetails = [senderPhone, transactionId].filter(Boolean).join(' · ');

  const form = useServerForm({
    initialValues: {
      phone: senderPhone ?? '',
      transactionId: transactionId ?? '',
    },
    rules: RULES,
    onSubmit: async values => {
      await saveSender(values);
      setIsSheetVisible(false);
      showToast(t('sender.saved'));
    },
  });

  return (
    <FormikProvider value={form}>
      <RowGroup>
        <ListRow
          icon={savedDetails ? 'check' : 'edit-3'}
          tone={savedDetails ? 'success' : 'primary'}
          title={t(savedDetails ? 'sender.title' : 'sender.add')}
          subtitle={savedDetails || t('sender.addHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <BottomSheet
        visible={isSheetVisible}
        title={t('sender.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={<SubmitButton label={t('sender.save')} />}
      >
        <AppText color="textMuted">{t('sender.explanation')}</AppText>
        <FormField
          name="phone"
          label={t('sender.phone')}
          placeholder="+221 77 123 45 67"
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => transactionIdRef.current.focus()}
        />
        <FormField
          ref={transactionIdRef}
          name="transactionId"
          label={t('sender.transactionId')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </BottomSheet>
    </FormikProvider>
  );
};
