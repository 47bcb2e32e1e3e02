import { Box, LinearProgress, Typography } from '@mui/material';
import {
  BooleanInput,
  DateInput,
  required,
  SelectInput,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import {
  Activity,
  Award,
  BookOpen,
  Droplet,
  Layers,
  LifeBuoy,
  Music,
  Sun,
} from 'react-feather';
import { IconTile } from '../components/IconTile.jsx';
import { AddButton } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { MoneyInput } from '../components/Money.jsx';
import { AutoGrid, Columns, Section } from '../components/Page.jsx';
import { Tag } from '../components/Tag.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { buildChoices, CURRENCY_CHOICES } from '../utils/buildChoices.js';
import { buildCreatePath } from '../utils/buildPaths.js';
import { getToday } from '../utils/getToday.js';
import {
  BodyInput,
  PublicationSection,
  PublicationTag,
  RequiredTextInput,
} from './ContentParts.jsx';
import { defineContentResource } from './defineContentResource.jsx';
import { ImageInput } from './UploadInputs.jsx';

const ICON_BY_DOMAIN = {
  humanitarian: LifeBuoy,
  water: Droplet,
  food: Sun,
  education: BookOpen,
  health: Activity,
  sport: Award,
  culture: Music,
};
const DOMAIN_CHOICES = buildChoices('domains', Object.keys(ICON_BY_DOMAIN));
const STATUS_CHOICES = buildChoices('statuses', [
  'planned',
  'ongoing',
  'completed',
]);

const Row = ({ record }) => {
  const translate = useTranslate();
  const { formatMoney } = useFormatters();
  const progressText = translate('content.projects.progress', {
    raised: formatMoney(record.raisedMinor, record.currency),
    goal: formatMoney(record.goalMinor, record.currency),
  });
  return (
    <ListRow
      to={`/projects/${record.id}`}
      leading={
        <IconTile
          icon={ICON_BY_DOMAIN[record.domain]}
          tone={record.domain}
          imageUrl={record.coverUrl}
          size={56}
        />
      }
      title={record.title}
      subtitle={`${record.locationText} · ${translate(`statuses.${record.status}`)}`}
      trailing={
        <>
          {record.featured && (
            <Tag
              label={translate('content.projects.featured')}
              tone="primary"
            />
          )}
          <Tag
            label={translate(`domains.${record.domain}`)}
            tone={record.domain}
          />
          <PublicationTag record={record} />
        </>
      }
    >
      <Box
        sx={{
          mt: 0.75,
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'center',
          columnGap: 1.5,
          rowGap: 0.5,
        }}
      >
        <LinearProgress
          variant="determinate"
          value={record.percentRaised}
          aria-hidden
          sx={{ width: 160 }}
        />
        <Typography variant="body2" color="textSecondary">
          {progressText}
        </Typography>
      </Box>
    </ListRow>
  );
};

const Aside = () => {
  const project = useRecordContext();
  return (
    <>
      <Section title="fields.coverId">
        <ImageInput source="coverUrl" />
      </Section>
      <PublicationSection>
        <BooleanInput
          source="featured"
          label="fields.featured"
          helperText={false}
        />
      </PublicationSection>
      {project?.id && (
        <Section
          title="content.project-updates.title"
          hint="content.project-updates.subtitle"
        >
          <AddButton
            variant="outlined"
            label="content.project-updates.create"
            to={buildCreatePath('project-updates', { projectId: project.id })}
          />
        </Section>
      )}
    </>
  );
};

const Inputs = () => (
  <Columns aside={<Aside />}>
    <Section>
      <RequiredTextInput source="title" />
      <RequiredTextInput
        source="summary"
        maxCharacterCount={500}
        multiline
        helperText="content.projects.summaryHint"
      />
      <BodyInput />
    </Section>
    <Section title="content.projects.details">
      <AutoGrid minWidth={240}>
        <SelectInput
          source="domain"
          label="fields.domain"
          choices={DOMAIN_CHOICES}
          validate={required()}
        />
        <SelectInput
          source="status"
          label="fields.status"
          choices={STATUS_CHOICES}
          defaultValue="ongoing"
          validate={required()}
        />
        <RequiredTextInput source="locationText" />
        <DateInput
          source="startDate"
          label="fields.startDate"
          defaultValue={getToday()}
          validate={required()}
        />
        <SelectInput
          source="currency"
          label="fields.currency"
          choices={CURRENCY_CHOICES}
          validate={required()}
        />
        <MoneyInput source="goalMinor" label="fields.goalMinor" />
      </AutoGrid>
    </Section>
  </Columns>
);

export const projectsResource = defineContentResource({
  name: 'projects',
  icon: Layers,
  defaultValues: { currency: 'EUR' },
  deleteWarning: 'content.projects.deleteWarning',
  Row,
  Inputs,
});
