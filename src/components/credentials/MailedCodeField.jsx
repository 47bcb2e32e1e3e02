import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { fonts, spacing, typography } from '../../theme';
import { Button } from '../Button';
import { ChainedField } from '../ChainedField';
import { useToast } from '../Toast';

/** The field for the code mailed to the form's `email`. `onResend(email)` requests another. */
export const MailedCodeField = ({ onResend, onChangeEmail, ...fieldProps }) => {
  const { t } = useTranslation('accounts');
  const { values } = useFormikContext();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const resend = useMutation({
    mutationFn: () => onResend(values.email),
    onSuccess: () => showToast(t('code.resent')),
    onError: showErrorToast,
  });

  return (
    <View>
      <ChainedField
        name="code"
        label={t('code.label')}
        hint={t('code.hint')}
        icon="hash"
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        {...fieldProps}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          size="small"
          label={t('code.resend')}
          busy={resend.isPending}
          disabled={isOffline}
          onPress={() => resend.mutate()}
        />
        <Button
          variant="link"
          size="small"
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.heading.fontSize,
    letterSpacing: 4,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});
