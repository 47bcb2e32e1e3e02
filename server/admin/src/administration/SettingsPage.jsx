import { TextInput } from 'react-admin';
import { EditPage } from '../components/FormPage.jsx';
import { AutoGrid, Section } from '../components/Page.jsx';

const SettingInput = ({ source, ...inputProps }) => (
  <TextInput source={source} label={`fields.${source}`} {...inputProps} />
);

export const SettingsPage = () => (
  <EditPage
    resource="settings"
    id="foundation"
    title="settings.title"
    backTo={false}
  >
    <Section title="settings.foundation" hint="settings.foundationHint">
      <AutoGrid minWidth={360}>
        <SettingInput source="legalName" />
        <SettingInput source="registrationNumber" />
      </AutoGrid>
      <SettingInput source="address" />
      <AutoGrid minWidth={360}>
        <SettingInput source="contactEmail" type="email" />
        <SettingInput source="contactPhone" type="tel" />
      </AutoGrid>
    </Section>
    <Section title="settings.stores" hint="settings.storesHint">
      <AutoGrid minWidth={360}>
        <SettingInput source="playStoreUrl" type="url" />
        <SettingInput source="appStoreUrl" type="url" />
      </AutoGrid>
    </Section>
  </EditPage>
);
