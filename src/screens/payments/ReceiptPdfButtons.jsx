import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenPdf } from '../../hooks/useOpenPdf';
import { useReceiptFile } from '../../hooks/useReceiptFile';
import { spacing } from '../../theme';

export const ReceiptPdfButtons = ({ payment }) => {
  const { t } = useTranslation('donations');
  const { sharing } = useAdapters();
  const openPdf = useOpenPdf();
  const downloadReceipt = useReceiptFile();
  const showToast = useToast();
  const title = t('receipt.pdfTitle', { number: payment.receiptNumber });
  const onError = () => showToast(t('receipt.pdfFailed'), { tone: 'danger' });

  const openMutation = useMutation({
    mutationFn: async () =>
      openPdf({ title, fileName: await downloadReceipt(payment) }),
    onError,
  });
  const shareMutation = useMutation({
    mutationFn: async () =>
      sharing.sharePdf({ title, fileName: await downloadReceipt(payment) }),
    onError,
  });

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        icon="download"
        label={t('receipt.openPdf')}
        busy={openMutation.isPending}
        disabled={shareMutation.isPending}
        onPress={() => openMutation.mutate()}
        style={styles.button}
      />
      <Button
        variant="outline"
        icon="share-2"
        label={t('common:actions.share')}
        busy={shareMutation.isPending}
        disabled={openMutation.isPending}
        onPress={() => shareMutation.mutate()}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
