import { buildClientSecretHeader } from '../services/paymentGateway';
import { useAdapters } from './useAdapters';
import { useLanguage } from './useLanguage';
import { useSession } from './useSession';
import { useStoredPayments } from './useStoredPayments';

export const GUEST_RECEIPTS_DIRECTORY = 'receipts';

/**
 * Returns `downloadReceipt(payment)`, which resolves with the PDF's file name.
 * A refund changes the PDF, so an earlier copy is used only when the download fails.
 */
export const useReceiptFile = () => {
  const { files, serverUrl } = useAdapters();
  const { language } = useLanguage();
  const { token } = useSession();
  const { findPayment } = useStoredPayments();

  return async ({ id, receiptNumber }) => {
    // Sign-out erases the account directory.
    const directoryName = token ? 'account/receipts' : GUEST_RECEIPTS_DIRECTORY;
    const fileName = `${directoryName}/${receiptNumber}.pdf`;
    try {
      await files.downloadFile({
        url: `${serverUrl}/payments/${id}/receipt`,
        headers: {
          'Accept-Language': language,
          ...(token && { Authorization: `Bearer ${token}` }),
          ...buildClientSecretHeader(findPayment(id)?.clientSecret),
        },
        fileName,
        contentType: 'application/pdf',
      });
    } catch (error) {
      if (!(await files.hasFile(fileName))) {
        throw error;
      }
    }
    return fileName;
  };
};
