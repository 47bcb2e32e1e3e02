import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

/**
 * Opens the code step for the form's `email` without replacing its code. The system
 * may have closed the app while the user read the mail.
 */
export const ExistingCodeLink = ({ onContinue }) => {
  const { t } = useTranslation('accounts');
  const { setTouched } = useFormikContext();

  const continueIfValid = async () => {
    const errors = await setTouched({ email: true });
    if (!errors.email) {
      onContinue();
    }
  };

  return (
    <Button
      variant="link"
      size="small"
      label={t('code.alreadyReceived')}
      onPress={continueIfValid}
    />
  );
};
