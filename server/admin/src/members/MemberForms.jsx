import {
  DateInput,
  required,
  SelectInput,
  TextInput,
  useLocaleState,
  useRecordContext,
} from 'react-admin';
import { useParams } from 'react-router-dom';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { AutoGrid, Columns, Section } from '../components/Page.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { buildRequestDefaults } from '../utils/generateRequestId.js';
import { getToday } from '../utils/getToday.js';
import { CountryInput, LanguageInput } from './ContactInputs.jsx';

function getDateInOneYear() {
  const [year, month, day] = getToday().split('-');
  return [Number(year) + 1, month, day].join('-').replace(/02-29$/, '02-28');
}

const DetailsSection = () => {
  const member = useRecordContext();
  return (
    <Section title="members.details">
      <TextInput
        source="fullName"
        label="members.fields.fullName"
        autoComplete="off"
        validate={required()}
      />
      <TextInput
        source="email"
        label="members.fields.email"
        type="email"
        autoComplete="off"
        helperText={
          member?.claimed ? 'members.emailChangeHint' : 'members.emailHint'
        }
      />
      <AutoGrid minWidth={260}>
        <CountryInput />
        <TextInput
          source="phone"
          label="members.fields.phone"
          type="tel"
          autoComplete="off"
        />
        <TextInput
          source="city"
          label="members.fields.city"
          autoComplete="off"
        />
        <LanguageInput />
      </AutoGrid>
    </Section>
  );
};

const PeriodSection = () => {
  const [language] = useLocaleState();
  const { data: plans, isPending } = useApiQuery('plans');
  return (
    <Section title="members.membership" hint="members.createHint">
      <SelectInput
        source="planId"
        label="members.fields.plan"
        choices={plans?.items ?? []}
        isPending={isPending}
        optionText={language === 'fr' ? 'nameFr' : 'nameEn'}
        translateChoice={false}
        validate={required()}
      />
      <DateInput
        source="startDate"
        label="members.fields.startDate"
        defaultValue={getToday()}
        validate={required()}
      />
      <DateInput
        source="endDate"
        label="members.fields.endDate"
        defaultValue={getDateInOneYear()}
        validate={required()}
      />
    </Section>
  );
};

export const MemberCreate = () => (
  <CreatePage
    title="members.create"
    redirect="show"
    defaultValues={buildRequestDefaults}
  >
    <Columns aside={<PeriodSection />}>
      <DetailsSection />
    </Columns>
  </CreatePage>
);

export const MemberEdit = () => {
  const { id } = useParams();
  return (
    <EditPage title="members.edit" backTo={`/members/${id}/show`}>
      <DetailsSection />
    </EditPage>
  );
};
