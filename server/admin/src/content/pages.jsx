import {
  NumberInput,
  required,
  SelectInput,
  TextInput,
  useLocaleState,
  useTranslate,
} from 'react-admin';
import { Info } from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Columns, Section } from '../components/Page.jsx';
import { buildChoices } from '../utils/buildChoices.js';
import {
  BodyInput,
  PublicationSection,
  PublicationTag,
  RequiredTextInput,
} from './ContentParts.jsx';
import { defineContentResource } from './defineContentResource.jsx';

const LANGUAGE_CHOICES = buildChoices('languages', ['fr', 'en']);

const Row = ({ record }) => {
  const translate = useTranslate();
  return (
    <ListRow
      to={`/pages/${record.id}`}
      leading={<IconTile icon={Info} />}
      title={record.title}
      subtitle={`${translate(`languages.${record.language}`)} · ${record.slug}`}
      trailing={<PublicationTag record={record} />}
    />
  );
};

const Aside = () => {
  const [language] = useLocaleState();
  return (
    <>
      <Section title="content.pages.placement">
        <SelectInput
          source="language"
          label="fields.language"
          choices={LANGUAGE_CHOICES}
          defaultValue={language}
          validate={required()}
        />
        <TextInput
          source="slug"
          label="fields.slug"
          helperText="content.pages.slugHint"
          sx={{ mb: 2 }}
        />
        <NumberInput
          source="sortOrder"
          label="fields.sortOrder"
          defaultValue={0}
          min={0}
          validate={required()}
          helperText="content.pages.sortOrderHint"
        />
      </Section>
      <PublicationSection />
    </>
  );
};

const Inputs = () => (
  <Columns aside={<Aside />}>
    <Section>
      <RequiredTextInput source="title" />
      <BodyInput />
    </Section>
  </Columns>
);

export const pagesResource = defineContentResource({
  name: 'pages',
  icon: Info,
  Row,
  Inputs,
});
