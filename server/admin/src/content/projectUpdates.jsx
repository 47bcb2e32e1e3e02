import {
  AutocompleteInput,
  DateInput,
  ReferenceInput,
  required,
} from 'react-admin';
import { TrendingUp } from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { AutoGrid, Columns, Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { getToday } from '../utils/getToday.js';
import {
  PublicationSection,
  PublicationTag,
  RequiredTextInput,
} from './ContentParts.jsx';
import { defineContentResource } from './defineContentResource.jsx';
import { GalleryInput } from './UploadInputs.jsx';

const Row = ({ record }) => {
  const { formatDate } = useFormatters();
  return (
    <ListRow
      to={`/project-updates/${record.id}`}
      leading={
        <IconTile icon={TrendingUp} imageUrl={record.imageUrls[0]} size={56} />
      }
      title={record.title}
      subtitle={`${record.projectTitle} · ${formatDate(record.date)}`}
      trailing={<PublicationTag record={record} />}
    />
  );
};

const Inputs = () => (
  <Columns
    aside={
      <>
        <Section title="fields.imageIds">
          <GalleryInput source="imageUrls" />
        </Section>
        <PublicationSection notifiesUsers />
      </>
    }
  >
    <Section>
      <AutoGrid>
        <ReferenceInput source="projectId" reference="projects">
          <AutocompleteInput label="fields.projectId" validate={required()} />
        </ReferenceInput>
        <DateInput
          source="date"
          label="fields.date"
          defaultValue={getToday()}
          validate={required()}
        />
      </AutoGrid>
      <RequiredTextInput source="title" />
      <RequiredTextInput
        source="body"
        maxCharacterCount={10_000}
        multiline
        minRows={6}
      />
    </Section>
  </Columns>
);

export const projectUpdatesResource = defineContentResource({
  name: 'project-updates',
  icon: TrendingUp,
  Row,
  Inputs,
});
