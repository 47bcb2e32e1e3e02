import { Radio } from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Columns, Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import {
  BodyInput,
  PublicationSection,
  PublicationTag,
  RequiredTextInput,
} from './ContentParts.jsx';
import { defineContentResource } from './defineContentResource.jsx';
import { ImageInput } from './UploadInputs.jsx';

const Row = ({ record }) => {
  const { formatDate } = useFormatters();
  return (
    <ListRow
      to={`/news/${record.id}`}
      leading={<IconTile icon={Radio} imageUrl={record.imageUrl} size={56} />}
      title={record.title}
      subtitle={formatDate(record.publishedAt ?? record.updatedAt)}
      trailing={<PublicationTag record={record} />}
    />
  );
};

const Inputs = () => (
  <Columns
    aside={
      <>
        <Section title="fields.imageId">
          <ImageInput source="imageUrl" />
        </Section>
        <PublicationSection notifiesUsers />
      </>
    }
  >
    <Section>
      <RequiredTextInput source="title" />
      <BodyInput />
    </Section>
  </Columns>
);

export const newsResource = defineContentResource({
  name: 'news',
  icon: Radio,
  Row,
  Inputs,
});
