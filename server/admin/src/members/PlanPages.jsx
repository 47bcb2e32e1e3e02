import { required, TextInput, useLocaleState } from 'react-admin';
import { Award } from 'react-feather';
import { CreatePage, EditPage } from '../components/FormPage.jsx';
import { IconTile } from '../components/IconTile.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { MoneyField, MoneyInput } from '../components/Money.jsx';
import { Columns, Section } from '../components/Page.jsx';
import { buildRequestDefaults } from '../utils/generateRequestId.js';

const Row = ({ record: plan }) => {
  const [language] = useLocaleState();
  const isFrench = language === 'fr';
  return (
    <ListRow
      to={`/plans/${plan.id}`}
      leading={<IconTile icon={Award} />}
      title={isFrench ? plan.nameFr : plan.nameEn}
      subtitle={isFrench ? plan.descriptionFr : plan.descriptionEn}
      trailing={
        <>
          <MoneyField source="priceEurMinor" currency="EUR" />
          <span aria-hidden>·</span>
          <MoneyField source="priceXofMinor" currency="XOF" />
        </>
      }
    />
  );
};

const PlanInputs = () => (
  <Columns
    aside={
      <Section title="plans.prices" hint="plans.pricesHint">
        <MoneyInput
          source="priceEurMinor"
          label="plans.priceEur"
          currency="EUR"
        />
        <MoneyInput
          source="priceXofMinor"
          label="plans.priceXof"
          currency="XOF"
        />
      </Section>
    }
  >
    <Section title="plans.texts">
      <TextInput source="nameFr" label="plans.nameFr" validate={required()} />
      <TextInput source="descriptionFr" label="plans.descriptionFr" />
      <TextInput source="nameEn" label="plans.nameEn" validate={required()} />
      <TextInput source="descriptionEn" label="plans.descriptionEn" />
    </Section>
  </Columns>
);

export const PlanList = () => (
  <ListPage
    title="plans.title"
    subtitle="plans.subtitle"
    createLabel="plans.create"
    Row={Row}
    empty={{ icon: Award, title: 'plans.title' }}
  />
);

export const PlanCreate = () => (
  <CreatePage title="plans.create" defaultValues={buildRequestDefaults}>
    <PlanInputs />
  </CreatePage>
);

export const PlanEdit = () => (
  <EditPage title="plans.edit">
    <PlanInputs />
  </EditPage>
);
