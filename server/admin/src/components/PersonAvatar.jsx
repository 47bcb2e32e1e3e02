import { Avatar } from '@mui/material';
import { Heart } from 'react-feather';
import { selectImageSize } from '../../../src/lib/imageSizes.js';
import { tones } from '../tokens.js';

const getInitials = name =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();

export const PersonAvatar = ({ name, photoUrl, size = 44 }) => (
  <Avatar
    aria-hidden
    alt=""
    src={selectImageSize(photoUrl, 'small')}
    sx={{
      width: size,
      height: size,
      fontSize: size * 0.36,
      fontWeight: 700,
      color: tones.primary.color,
      bgcolor: tones.primary.tint,
    }}
  >
    {name ? getInitials(name) : <Heart size={size * 0.42} />}
  </Avatar>
);
