import {
  RadioButtonGroupInput,
  required,
  TextInput,
  useTranslate,
} from 'react-admin';
import { Home, Repeat, Smartphone } from 'react-feather';
import { useWatch } from 'react-hook-form';
import { DeleteRecordButton } from '../components/ActionButton.jsx';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { IconTile } from '../components/IconTile.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { AutoGrid, Section } from '../components/Page.jsx';
import { Tag } from '../components/Tag.jsx';
import { buildChoices } from '../utils/buildChoices.js';
import { buildCreateDefaults, CurrencyInput } from './SharedInputs.jsx';

const KIND_ICONS = { bank: Home, mobileMoney: Smartphone };
const KIND_CHOICES = buildChoices(
  'transferAccounts.kinds',
  Object.keys(KIND_ICONS),
);

const clearUnusedBic = values =>
  values.kind === 'bank' ? values : { ...values, bic: null };

const Row = ({ record }) => {
  const translate = useTranslate();
  return (
    <ListRow
      to={`/transfer-accounts/${record.id}`}
      leading={<IconTile icon={KIND_ICONS[record.kind]} />}
      title={record.institutionName}
      subtitle={`${record.accountNumber} · ${record.holderName}`}
      trailing={
        <Tag
          tone="primary"
          label={translate(`currencies.${record.currency}`)}
        />
      }
    />
  );
};

const Inputs = () => {
  const kind = useWatch({ name: 'kind' });
  return (
    <Section>
      <RadioButtonGroupInput
        source="kind"
        label="payments.kind"
        choices={KIND_CHOICES}
      />
      <AutoGrid minWidth={360}>
        <CurrencyInput />
        <TextInput
          source="institutionName"
          label={`transferAccounts.institution.${kind}`}
          validate={required()}
        />
        <TextInput
          source="holderName"
          label="transferAccounts.holder"
          validate={required()}
        />
        <TextInput
          source="accountNumber"
          label={`transferAccounts.number.${kind}`}
          helperText="transferAccounts.numberHint"
          validate={required()}
        />
        {kind === 'bank' && (
          <TextInput source="bic" label="transferAccounts.bic" />
        )}
      </AutoGrid>
    </Section>
  );
};

export const transferAccountsResource = {
  name: 'transfer-accounts',
  list: (
    <ListPage
      title="transferAccounts.title"
      subtitle="transferAccounts.subtitle"
      createLabel="transferAccounts.create"
      Row={Row}
      empty={{
        icon: Repeat,
        title: 'transferAccounts.emptyTitle',
        message: 'transferAccounts.emptyMessage',
      }}
    />
  ),
  create: (
    <CreatePage
      title="transferAccounts.create"
      defaultValues={() => ({ ...buildCreateDefaults(), kind: 'bank' })}
      transform={clearUnusedBic}
    >
      <Inputs />
    </CreatePage>
  ),
  edit: (
    <EditPage
      title="transferAccounts.edit"
      transform={clearUnusedBic}
      actions={<DeleteRecordButton message="transferAccounts.deleteWarning" />}
    >
      <Inputs />
    </EditPage>
  ),
};
