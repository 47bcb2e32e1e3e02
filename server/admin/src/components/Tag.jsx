import { Chip } from '@mui/material';
import { useTranslate } from 'react-admin';
import { tones } from '../tokens.js';

const TONE_BY_STATUS = {
  active: 'success',
  succeeded: 'success',
  published: 'success',
  ongoing: 'primary',
  expiring: 'warning',
  pending: 'warning',
  draft: 'warning',
  expired: 'danger',
  failed: 'danger',
};

export const Tag = ({ label, tone = 'neutral' }) => (
  <Chip
    component="span"
    size="small"
    label={label}
    sx={{
      fontSize: 12,
      fontWeight: 600,
      color: tones[tone].color,
      bgcolor: tones[tone].tint,
    }}
  />
);

/** A project, publication, payment or membership status. */
export const StatusTag = ({ status }) => {
  const translate = useTranslate();
  return (
    <Tag
      label={translate(`statuses.${status}`)}
      tone={TONE_BY_STATUS[status]}
    />
  );
};
