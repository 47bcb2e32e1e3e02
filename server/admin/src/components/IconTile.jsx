import { Avatar } from '@mui/material';
import { selectImageSize } from '../../../src/lib/imageSizes.js';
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
    src={selectImageSize(imageUrl, 'small')}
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
