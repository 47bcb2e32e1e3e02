import { Grid } from 'react-feather';
import en from './en.json';
import fr from './fr.json';

export const dashboardArea = {
  menuItems: [
    { section: 'overview', label: 'dashboard.title', icon: Grid, to: '/' },
  ],
  messages: { en, fr },
};
