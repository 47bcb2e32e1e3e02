import {
  maxLength,
  required,
  SelectInput,
  TextInput,
  useTranslate,
} from 'react-admin';
import { PieChart } from 'react-feather';
import { DeleteRecordButton } from '../components/ActionButton.jsx';
import { SearchFilter } from '../components/Filters.jsx';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { IconTile } from '../components/IconTile.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { MoneyField, MoneyInput } from '../components/Money.jsx';
import { AutoGrid, Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { buildChoices } from '../utils/buildChoices.js';
import {
  buildCreateDefaults,
  CurrencyInput,
  FundInput,
  PastDateInput,
} from './SharedInputs.jsx';

const CATEGORY_CHOICES = buildChoices('expenses.categories', [
  'works',
  'equipment',
  'supplies',
  'people',
  'transport',
  'administration',
  'other',
]);

const Row = ({ record }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const details = [
    formatDate(record.date),
    record.projectTitle ?? translate('common.generalFund'),
    translate(`expenses.categories.${record.category}`),
  ];
  return (
    <ListRow
      to={`/expenses/${record.id}`}
      leading={<IconTile icon={PieChart} />}
      title={record.label}
      subtitle={details.join(' · ')}
      trailing={<MoneyField />}
    />
  );
};

const Inputs = () => (
  <Section>
    <TextInput
      source="label"
      label="expenses.label"
      helperText="expenses.labelHint"
      validate={[required(), maxLength(200)]}
    />
    <AutoGrid minWidth={320}>
      <FundInput />
      <SelectInput
        source="category"
        label="expenses.category"
        choices={CATEGORY_CHOICES}
        validate={required()}
      />
    </AutoGrid>
    <AutoGrid>
      <CurrencyInput />
      <MoneyInput source="amountMinor" label="treasury.amount" />
      <PastDateInput label="treasury.date" />
    </AutoGrid>
  </Section>
);

export const expensesResource = {
  name: 'expenses',
  list: (
    <ListPage
      title="expenses.title"
      subtitle="expenses.subtitle"
      createLabel="expenses.create"
      filters={<SearchFilter />}
      Row={Row}
      empty={{
        icon: PieChart,
        title: 'expenses.emptyTitle',
        message: 'expenses.emptyMessage',
      }}
    />
  ),
  create: (
    <CreatePage title="expenses.create" defaultValues={buildCreateDefaults}>
      <Inputs />
    </CreatePage>
  ),
  edit: (
    <EditPage title="expenses.edit" actions={<DeleteRecordButton />}>
      <Inputs />
    </EditPage>
  ),
};
