import { Box, Typography } from '@mui/material';
import {
  FilterLiveForm,
  ReferenceInput,
  SelectInput,
  useTranslate,
} from 'react-admin';
import { Clock } from 'react-feather';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { useFormatters } from '../hooks/useFormatters.js';

const PATH_BY_RESOURCE_TYPE = {
  project: '/projects',
  projectUpdate: '/project-updates',
  newsItem: '/news',
  report: '/reports',
  page: '/pages',
  staffUser: '/users',
  conversation: '/conversations',
};

const Row = ({
  record: {
    staffUserName,
    action,
    resourceType,
    resourceId,
    resourceTitle,
    changedFields,
    createdAt,
  },
}) => {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const translateName = (keyPrefix, name) =>
    translate(`${keyPrefix}.${name}`, { _: name });
  const event = `${translateName('audit.resourceTypes', resourceType)} · ${translateName('audit.actions', action)}`;
  const path =
    resourceId && action !== 'delete' && PATH_BY_RESOURCE_TYPE[resourceType];
  return (
    <ListRow
      to={path && `${path}/${resourceId}`}
      leading={<PersonAvatar name={staffUserName} />}
      title={resourceTitle ? `${event} · ${resourceTitle}` : event}
      subtitle={`${staffUserName} · ${formatDateTime(createdAt)}`}
    >
      {changedFields.length > 0 && (
        <Typography variant="body2">
          {changedFields.map(name => translateName('fields', name)).join(', ')}
        </Typography>
      )}

      {resourceId && !path && (
        <Typography variant="caption" color="textSecondary">
          {resourceId}
        </Typography>
      )}
    </ListRow>
  );
};

const ColleagueFilter = () => (
  <Box sx={{ flex: '0 1 320px' }}>
    <FilterLiveForm>
      <ReferenceInput source="staffUserId" reference="users" perPage={100}>
        <SelectInput
          label="audit.colleague"
          emptyText="common.all"
          helperText={false}
          margin="none"
        />
      </ReferenceInput>
    </FilterLiveForm>
  </Box>
);

export const AuditList = () => (
  <ListPage
    title="audit.title"
    subtitle="audit.subtitle"
    filters={<ColleagueFilter />}
    Row={Row}
    empty={{
      icon: Clock,
      title: 'audit.emptyTitle',
      message: 'audit.emptyMessage',
    }}
  />
);
