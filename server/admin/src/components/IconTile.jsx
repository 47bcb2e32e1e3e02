import { Avatar } from '@mui/material';
import { tones } from '../tokens.js';

/** A Feather `icon` on a tinted tile, which `imageUrl` replaces when it loads. */
export const IconTile = ({
  icon: Icon,
  tone = 'primary',
  size = 44,
  imageUrl,
}) => (
  <Avatar
    variant="rounded"
    alt=""
    src={imageUrl?.replace('large.webp', 'small.webp')}
    sx={{
      width: size,
      height: size,
      color: tones[tone].color,
      bgcolor: tones[tone].tint,
    }}
  >
    <Icon size={Math.round(size * 0.45)} aria-hidden />
  </Avatar>
);
