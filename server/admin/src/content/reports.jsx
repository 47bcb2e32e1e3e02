import { FileText } from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Columns, Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import {
  PublicationSection,
  PublicationTag,
  RequiredTextInput,
} from './ContentParts.jsx';
import { defineContentResource } from './defineContentResource.jsx';
import { PdfInput } from './UploadInputs.jsx';

const Row = ({ record }) => {
  const { formatFileSize } = useFormatters();
  return (
    <ListRow
      to={`/reports/${record.id}`}
      leading={<IconTile icon={FileText} />}
      title={record.title}
      subtitle={`${record.periodLabel} · ${formatFileSize(record.sizeBytes)}`}
      trailing={<PublicationTag record={record} />}
    />
  );
};

const Inputs = () => (
  <Columns aside={<PublicationSection />}>
    <Section>
      <RequiredTextInput source="title" />
      <RequiredTextInput
        source="periodLabel"
        maxCharacterCount={100}
        helperText="content.reports.periodHint"
      />
    </Section>
    <Section title="fields.fileId">
      <PdfInput source="fileUrl" />
    </Section>
  </Columns>
);

export const reportsResource = defineContentResource({
  name: 'reports',
  icon: FileText,
  Row,
  Inputs,
});
