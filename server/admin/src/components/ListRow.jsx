import {
  Box,
  ListItem,
  ListItemButton,
  Stack,
  Typography,
} from '@mui/material';
import { ChevronRight } from 'react-feather';
import { Link } from 'react-router-dom';
import { colors } from '../tokens.js';

const rowStyle = {
  display: 'flex',
  alignItems: 'center',
  flex: 1,
  minWidth: 0,
  gap: 1.5,
  px: 2,
  py: 1.5,
};

/** A row that holds at any width: `trailing` wraps below the text. `to` makes it a link. */
export const ListRow = ({
  leading,
  title,
  subtitle,
  trailing,
  to,
  selected,
  children,
}) => {
  const content = (
    <>
      {leading}
      <Stack
        direction="row"
        sx={{
          flex: 1,
          minWidth: 0,
          columnGap: 2,
          rowGap: 0.75,
          alignItems: 'center',
          flexWrap: 'wrap',
        }}
      >
        <Box sx={{ flex: '1 1 240px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography variant="subtitle1">{title}</Typography>
          {subtitle && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25 }}>
              {subtitle}
            </Typography>
          )}
          {children}
        </Box>
        {trailing && (
          <Stack
            direction="row"
            sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap' }}
          >
            {trailing}
          </Stack>
        )}
      </Stack>
    </>
  );
  return (
    <ListItem
      disablePadding
      sx={{ '& + &': { borderTop: 1, borderColor: 'divider' } }}
    >
      {to ? (
        <ListItemButton
          component={Link}
          to={to}
          selected={selected}
          sx={rowStyle}
        >
          {content}
          <ChevronRight size={18} color={colors.textMuted} aria-hidden />
        </ListItemButton>
      ) : (
        <Box sx={rowStyle}>{content}</Box>
      )}
    </ListItem>
  );
};
