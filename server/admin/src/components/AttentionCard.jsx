import { Box, Card, CardActionArea, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { useFormatters } from '../hooks/useFormatters.js';
import { IconTile } from './IconTile.jsx';

/** A count that links to its work. `label` is a translation key, pluralised by `count`. */
export const AttentionCard = ({ icon, count, label, to }) => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  return (
    <Card>
      <CardActionArea
        component={Link}
        to={to}
        sx={{
          display: 'flex',
          justifyContent: 'flex-start',
          height: '100%',
          gap: 2,
          px: 2,
          py: { xs: 1.25, sm: 2 },
        }}
      >
        <IconTile
          icon={icon}
          tone={count > 0 ? 'warning' : 'success'}
          size={48}
        />
        <Box>
          <Typography variant="h3">{formatNumber(count)}</Typography>
          <Typography variant="body2" color="textSecondary">
            {translate(label, { smart_count: count })}
          </Typography>
        </Box>
      </CardActionArea>
    </Card>
  );
};
