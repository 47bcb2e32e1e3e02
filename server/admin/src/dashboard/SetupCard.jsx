import { Box, Card, List, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Home, Layers, Shield } from 'react-feather';
import { gradientStyle } from '../components/gradientStyle.js';
import { IconTile } from '../components/IconTile.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Tag } from '../components/Tag.jsx';
import { useRoleFilter } from '../hooks/useRoleFilter.js';
import { buildCreatePath } from '../utils/buildPaths.js';

const SETUP_STEPS = {
  foundationDetails: { icon: Home, to: '/settings', adminOnly: true },
  privacyPage: {
    icon: Shield,
    to: buildCreatePath('pages', { slug: 'privacy' }),
  },
  firstProject: { icon: Layers, to: '/projects/create' },
};

export const SetupCard = ({ missingSteps }) => {
  const translate = useTranslate();
  const isAllowed = useRoleFilter();
  return (
    <Card>
      <Box sx={{ ...gradientStyle, p: 2.5 }}>
        <Typography variant="h2">
          {translate('dashboard.setup.title')}
        </Typography>
        <Typography>
          {translate('dashboard.setup.hint', {
            smart_count: missingSteps.length,
          })}
        </Typography>
      </Box>
      <List disablePadding>
        {missingSteps.map(name => {
          const step = SETUP_STEPS[name];
          return (
            <ListRow
              key={name}
              to={isAllowed(step) && step.to}
              leading={<IconTile icon={step.icon} />}
              title={translate(`dashboard.setup.${name}`)}
              subtitle={translate(`dashboard.setup.${name}Hint`)}
              trailing={
                !isAllowed(step) && (
                  <Tag label={translate('dashboard.setup.adminOnly')} />
                )
              }
            />
          );
        })}
      </List>
    </Card>
  );
};
