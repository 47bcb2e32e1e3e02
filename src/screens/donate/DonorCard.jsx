import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { useSession } from '../../hooks/useSession';
import { countCodePoints } from '../../utils/countCodePoints';

const GuestFields = ({ inputRefs }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('donate.yourDetails')}>
        <Button
          variant="link"
          size="small"
          label={t('common:actions.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.signInLink}
        />
      </SectionHeader>
      <FormField
        name="guestName"
        ref={inputRefs.guestName}
        label={t('donate.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => inputRefs.guestEmail.current.focus()}
      />
      <FormField
        name="guestEmail"
        ref={inputRefs.guestEmail}
        label={t('donate.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
};

/** Who gives, and what the wall will show. `inputRefs` holds a ref per text field. */
export const DonorCard = ({ config, inputRefs }) => {
  const { t } = useTranslation('donations');
  const { isSignedIn, user } = useSession();
  const { values, setFieldValue, setFieldTouched } = useFormikContext();
  const limit = config.limits.publicMessageMaxLength;
  const name = isSignedIn ? user.fullName : values.guestName.trim();
  const wallNameHint = name
    ? t('donate.wallName', { name })
    : t('donate.wallNameMissing');

  // Touched at once, so that the limit's error shows while typing.
  const changeMessage = text => {
    setFieldTouched('publicMessage', true, false);
    setFieldValue('publicMessage', text);
  };

  return (
    <Card>
      {!isSignedIn && <GuestFields inputRefs={inputRefs} />}
      <ToggleRow
        padded={false}
        title={t('donate.anonymous')}
        subtitle={values.anonymous ? t('donate.anonymousHint') : wallNameHint}
        value={values.anonymous}
        onValueChange={isAnonymous => setFieldValue('anonymous', isAnonymous)}
      />
      <FormField
        name="publicMessage"
        ref={inputRefs.publicMessage}
        label={t('donate.publicMessage')}
        counter={{ count: countCodePoints(values.publicMessage), limit }}
        errorValues={{ limit }}
        onChangeText={changeMessage}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        inputStyle={styles.message}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  signInLink: { marginVertical: -10 },
  message: { minHeight: 66 },
});
