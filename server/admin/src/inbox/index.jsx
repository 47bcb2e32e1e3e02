import { MessageCircle } from 'react-feather';
import en from './en.json';
import fr from './fr.json';
import { InboxPage } from './InboxPage.jsx';

export const inboxArea = {
  routes: [{ path: '/conversations/:id?', Component: InboxPage }],
  menuItems: [
    {
      section: 'community',
      label: 'inbox.title',
      icon: MessageCircle,
      to: '/conversations',
      badgeField: 'unansweredCount',
    },
  ],
  messages: { en, fr },
};
