import { Box, Button, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { colors, tones } from '../tokens.js';

const COLOR_BY_STATUS = {
  active: colors.primary,
  expiring: colors.accent,
  expired: tones.danger.color,
  none: colors.inputBorder,
};

export const MembersCard = ({ counts, canOpenMembers }) => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const statuses = Object.entries(COLOR_BY_STATUS);
  const memberCount = counts.active + counts.expiring;
  return (
    <Section
      title="dashboard.members.title"
      actions={
        canOpenMembers && (
          <Button component={Link} to="/members" sx={{ my: -1, mr: -1.5 }}>
            {translate('dashboard.members.open')}
          </Button>
        )
      }
    >
      <Typography variant="h3">{formatNumber(memberCount)}</Typography>
      <Typography variant="body2" color="textSecondary">
        {translate('dashboard.members.valid', { smart_count: memberCount })}
      </Typography>
      <Stack
        direction="row"
        sx={{
          my: 2,
          height: 10,
          gap: '2px',
          borderRadius: 1,
          overflow: 'hidden',
          bgcolor: 'background.default',
        }}
      >
        {statuses
          .filter(([status]) => counts[status] > 0)
          .map(([status, color]) => (
            <Box
              key={status}
              sx={{ flexGrow: counts[status], bgcolor: color }}
            />
          ))}
      </Stack>
      <Stack spacing={1.5}>
        {statuses.map(([status, color]) => (
          <Stack
            key={status}
            direction="row"
            sx={{ gap: 1.25, alignItems: 'center' }}
          >
            <Box
              sx={{
                width: 10,
                height: 10,
                borderRadius: '50%',
                bgcolor: color,
              }}
            />
            <Typography sx={{ flex: 1 }}>
              {translate(`dashboard.members.${status}`)}
            </Typography>
            <Typography variant="subtitle1">
              {formatNumber(counts[status])}
            </Typography>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
};
