import { Box, Card, IconButton, Stack, Typography } from '@mui/material';
import { useEffect } from 'react';
import { useTranslate } from 'react-admin';
import { ArrowLeft } from 'react-feather';
import { Link } from 'react-router-dom';

/** `title` and `subtitle` are translation keys. `titleText` is a title that holds data. */
export const Page = ({
  title,
  titleText,
  subtitle,
  actions,
  backTo,
  children,
}) => {
  const translate = useTranslate();
  const heading = titleText ?? translate(title);
  useEffect(() => {
    document.title = `${heading} · Yiriwa`;
  }, [heading]);

  return (
    <Stack spacing={2} useFlexGap>
      <Stack
        direction="row"
        sx={{ gap: 1.5, mb: 0.5, alignItems: 'center', flexWrap: 'wrap' }}
      >
        {backTo && (
          <IconButton
            component={Link}
            to={backTo}
            aria-label={translate('ra.action.back')}
            sx={{
              bgcolor: 'background.paper',
              border: 1,
              borderColor: 'divider',
            }}
          >
            <ArrowLeft size={20} />
          </IconButton>
        )}
        <Box sx={{ flex: '1 1 200px', minWidth: 0 }}>
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {heading}
          </Typography>
          {subtitle && (
            <Typography color="textSecondary" sx={{ mt: 0.5 }}>
              {translate(subtitle)}
            </Typography>
          )}
        </Box>
        {actions && (
          <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
};

/** A card with an optional heading. `title` and `hint` are translation keys. */
export const Section = ({ title, hint, actions, children, sx }) => {
  const translate = useTranslate();
  return (
    <Card
      component="section"
      sx={{ p: { xs: 2, sm: 2.5 }, overflow: 'visible', ...sx }}
    >
      {title && (
        <Stack
          direction="row"
          sx={{ mb: 1.5, gap: 1, alignItems: 'center', flexWrap: 'wrap' }}
        >
          <Box sx={{ flex: '1 1 160px' }}>
            <Typography variant="h2">{translate(title)}</Typography>
            {hint && (
              <Typography
                variant="body2"
                color="textSecondary"
                sx={{ mt: 0.25 }}
              >
                {translate(hint)}
              </Typography>
            )}
          </Box>
          {actions}
        </Stack>
      )}
      {children}
    </Card>
  );
};

const columnStyle = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: 'minmax(0, 1fr)',
};

/** A main column, and an `aside` that moves below it on a narrow screen. */
export const Columns = ({ aside, align = 'start', children }) => (
  <Box
    sx={{
      display: 'grid',
      gap: 2,
      alignItems: align,
      gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 340px' },
    }}
  >
    <Box sx={columnStyle}>{children}</Box>
    <Box sx={columnStyle}>{aside}</Box>
  </Box>
);

/** Equal columns that wrap when one would be narrower than `minWidth`. */
export const AutoGrid = ({ minWidth = 220, rowGap = 0, children }) => (
  <Box
    sx={{
      display: 'grid',
      columnGap: 2,
      rowGap,
      gridTemplateColumns: `repeat(auto-fit, minmax(min(${minWidth}px, 100%), 1fr))`,
    }}
  >
    {children}
  </Box>
);
