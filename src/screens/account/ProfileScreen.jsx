import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChainedField } from '../../components/ChainedField';
import { FullNameField } from '../../components/credentials/CredentialFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/Toast';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { CountryField } from './CountryField';
import { FormScreen } from './FormScreen';
import { MenuRow } from './MenuRow';
import { PhotoEditor } from './PhotoEditor';

const buildFormValues = ({ fullName, phone, country, city }) => ({
  fullName,
  phone: phone ?? '',
  country: country ?? '',
  city: city ?? '',
});

// The stored profile may be stale, so an untouched field must not overwrite the server's.
const selectChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name],
    ),
  );

export const ProfileScreen = () => {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { fullName, phone, city } = useAccountRules();
  const updateProfile = useUpdateProfile();
  const showToast = useToast();
  const phoneRef = useRef(null);

  const form = useServerForm({
    initialValues: buildFormValues(user),
    rules: { fullName, phone, city },
    onSubmit: async values => {
      const savedUser = await updateProfile.mutateAsync(
        selectChangedValues(values, form.initialValues),
      );
      form.resetForm({ values: buildFormValues(savedUser) });
      showToast(t('profile.saved'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      submit={{ label: t('common:actions.save'), disabled: !form.dirty }}
    >
      <PhotoEditor />
      <Card>
        <FullNameField nextRef={phoneRef} />
        <ChainedField
          ref={phoneRef}
          name="phone"
          label={t('fields.phone')}
          hint={t('fields.phoneHint')}
          icon="phone"
          inputMode="tel"
          autoComplete="tel"
        />
        <CountryField />
        <ChainedField
          name="city"
          label={t('fields.city')}
          icon="map-pin"
          autoCapitalize="words"
          autoComplete="postal-address-locality"
        />
      </Card>
      <RowGroup>
        <MenuRow
          icon="lock"
          title={t('changePassword.title')}
          routeName="ChangePassword"
        />
        <MenuRow
          icon="globe"
          title={t('language.title')}
          routeName="Language"
        />
      </RowGroup>
      <DiscardGuard enabled={form.dirty} />
    </FormScreen>
  );
};
