import { Heart } from 'react-feather';
import en from './en.json';
import fr from './fr.json';
import { WallList } from './WallList.jsx';

export const wallArea = {
  resources: [{ name: 'donations', list: WallList }],
  menuItems: [
    {
      section: 'community',
      label: 'wall.title',
      icon: Heart,
      to: '/donations',
      badgeField: 'flaggedCount',
    },
  ],
  messages: { en, fr },
};
