import { Clock, Settings, Shield } from 'react-feather';
import { AccountPage } from './AccountPage.jsx';
import { AuditList } from './AuditList.jsx';
import en from './en.json';
import fr from './fr.json';
import { SettingsPage } from './SettingsPage.jsx';
import {
  StaffUserCreate,
  StaffUserEdit,
  StaffUserList,
} from './StaffUserPages.jsx';

export const administrationArea = {
  resources: [
    {
      name: 'users',
      list: StaffUserList,
      create: StaffUserCreate,
      edit: StaffUserEdit,
      recordRepresentation: record => record.fullName ?? record.email,
      adminOnly: true,
    },
    { name: 'audit-events', list: AuditList, adminOnly: true },
  ],
  routes: [
    { path: '/settings', Component: SettingsPage, adminOnly: true },
    { path: '/account', Component: AccountPage },
  ],
  menuItems: [
    { label: 'settings.title', icon: Settings, to: '/settings' },
    { label: 'team.title', icon: Shield, to: '/users' },
    { label: 'audit.title', icon: Clock, to: '/audit-events' },
  ].map(item => ({ ...item, section: 'administration', adminOnly: true })),
  messages: { en, fr },
};
