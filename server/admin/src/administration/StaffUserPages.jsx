import {
  BooleanInput,
  PasswordInput,
  RadioButtonGroupInput,
  required,
  TextInput,
  useTranslate,
} from 'react-admin';
import { Shield } from 'react-feather';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Columns, Section } from '../components/Page.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { Tag } from '../components/Tag.jsx';
import { buildChoices } from '../utils/buildChoices.js';

const ROLE_CHOICES = buildChoices('team.roles', ['editor', 'admin']);

const Row = ({
  record: { id, email, fullName, role, disabled, totpEnrolled },
}) => {
  const translate = useTranslate();
  return (
    <ListRow
      to={`/users/${id}`}
      leading={<PersonAvatar name={fullName ?? email} />}
      title={fullName ?? email}
      subtitle={fullName && email}
      trailing={
        <>
          {disabled && <Tag label={translate('team.disabled')} tone="danger" />}
          {!disabled && !totpEnrolled && (
            <Tag label={translate('team.notEnrolled')} tone="warning" />
          )}
          <Tag
            label={translate(`roles.${role}`)}
            tone={role === 'admin' ? 'primary' : 'neutral'}
          />
        </>
      }
    />
  );
};

const IdentitySection = ({ isNew }) => (
  <Section>
    <TextInput source="fullName" label="fields.fullName" autoComplete="off" />
    <TextInput
      source="email"
      label="fields.email"
      type="email"
      autoComplete="off"
      readOnly={!isNew}
      validate={required()}
    />
    <RadioButtonGroupInput
      source="role"
      label="fields.role"
      choices={ROLE_CHOICES}
      defaultValue="editor"
      row={false}
      helperText={false}
      sx={{ '& label': { my: 0.5 } }}
    />
  </Section>
);

export const StaffUserList = () => (
  <ListPage
    title="team.title"
    subtitle="team.subtitle"
    createLabel="team.create"
    Row={Row}
    empty={{ icon: Shield, title: 'team.title' }}
  />
);

export const StaffUserCreate = () => (
  <CreatePage title="team.create">
    <Columns
      aside={
        <Section title="team.access" hint="team.firstPasswordHint">
          <PasswordInput
            source="password"
            label="fields.password"
            autoComplete="new-password"
            helperText="fieldErrors.password_too_short"
            validate={required()}
          />
        </Section>
      }
    >
      <IdentitySection isNew />
    </Columns>
  </CreatePage>
);

export const StaffUserEdit = () => (
  <EditPage title="team.edit">
    <Columns
      aside={
        <Section title="team.access" hint="team.accessHint">
          <PasswordInput
            source="password"
            label="account.newPassword"
            autoComplete="new-password"
            helperText="team.newPasswordHint"
          />
          <BooleanInput
            source="resetTotp"
            label="team.resetTotp"
            helperText="team.resetTotpHint"
            sx={{ my: 1.5 }}
          />
          <BooleanInput
            source="disabled"
            label="fields.disabled"
            helperText={false}
          />
        </Section>
      }
    >
      <IdentitySection />
    </Columns>
  </EditPage>
);
