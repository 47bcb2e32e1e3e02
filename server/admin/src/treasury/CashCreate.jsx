import {
  AutocompleteInput,
  BooleanInput,
  maxLength,
  RadioButtonGroupInput,
  ReferenceInput,
  required,
  SelectInput,
  TextInput,
  useLocaleState,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { CreatePage } from '../components/FormPage.jsx';
import { MoneyInput } from '../components/Money.jsx';
import { AutoGrid, Columns, Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { LanguageInput } from '../members/ContactInputs.jsx';
import { KIND_CHOICES } from './paymentChoices.js';
import {
  buildCreateDefaults,
  CurrencyInput,
  FundInput,
  PastDateInput,
} from './SharedInputs.jsx';

const describeMember = member =>
  [member.fullName, member.memberNumber ?? member.email]
    .filter(Boolean)
    .join(' · ');

/** Leaves out the values of inputs that were filled and then hidden. */
function buildRequest(values) {
  const { kind, currency, date, userId, payerName, payerEmail, language } =
    values;
  const purpose =
    kind === 'donation'
      ? {
          amountMinor: values.amountMinor,
          projectId: values.projectId,
          anonymous: !values.isNamePublic,
        }
      : { planId: values.planId };
  const payer = userId ? { userId } : { payerName, payerEmail, language };
  return {
    idempotencyKey: values.clientRequestId,
    kind,
    currency,
    date,
    ...purpose,
    ...payer,
  };
}

const PlanInput = () => {
  const [language] = useLocaleState();
  const { formatMoney } = useFormatters();
  const currency = useWatch({ name: 'currency' });
  const describePlan = plan =>
    `${language === 'fr' ? plan.nameFr : plan.nameEn} · ${formatMoney(currency === 'EUR' ? plan.priceEurMinor : plan.priceXofMinor, currency)}`;
  return (
    <ReferenceInput source="planId" reference="plans">
      <SelectInput
        label="cash.plan"
        optionText={describePlan}
        validate={required()}
      />
    </ReferenceInput>
  );
};

const CashInputs = () => {
  const [kind, userId] = useWatch({ name: ['kind', 'userId'] });
  const isDonation = kind === 'donation';
  return (
    <Columns
      aside={
        <Section title="payments.details.payer">
          <ReferenceInput source="userId" reference="members">
            <AutocompleteInput
              label="cash.member"
              helperText={isDonation ? 'cash.donorHint' : 'cash.memberHint'}
              optionText={describeMember}
            />
          </ReferenceInput>
          {!userId && (
            <>
              <TextInput
                source="payerName"
                label="cash.payerName"
                autoComplete="off"
                validate={maxLength(120)}
              />
              <TextInput
                source="payerEmail"
                label="cash.payerEmail"
                type="email"
                autoComplete="off"
              />
              <LanguageInput label="cash.language" />
            </>
          )}
          {isDonation && (
            <BooleanInput
              source="isNamePublic"
              label="cash.isNamePublic"
              helperText="cash.isNamePublicHint"
            />
          )}
        </Section>
      }
    >
      <Section>
        <RadioButtonGroupInput
          source="kind"
          label="payments.kind"
          choices={KIND_CHOICES}
        />
        <AutoGrid>
          <CurrencyInput />
          {isDonation ? (
            <MoneyInput source="amountMinor" label="treasury.amount" />
          ) : (
            <PlanInput />
          )}
        </AutoGrid>
        <PastDateInput label="paymentActions.receive.date" />
        {isDonation && <FundInput />}
      </Section>
    </Columns>
  );
};

export const CashCreate = () => (
  <CreatePage
    title="cash.title"
    defaultValues={() => ({ ...buildCreateDefaults(), kind: 'donation' })}
    subtitle="cash.subtitle"
    saveLabel="cash.save"
    redirect="show"
    transform={buildRequest}
  >
    <CashInputs />
  </CreatePage>
);
