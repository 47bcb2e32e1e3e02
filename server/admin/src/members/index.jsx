import { Maximize, Tag, Users } from 'react-feather';
import en from './en.json';
import fr from './fr.json';
import importEn from './import/en.json';
import importFr from './import/fr.json';
import { ImportPage } from './import/ImportPage.jsx';
import { MemberCreate, MemberEdit } from './MemberForms.jsx';
import { MemberList } from './MemberList.jsx';
import { MemberShow } from './MemberShow.jsx';
import { PlanCreate, PlanEdit, PlanList } from './PlanPages.jsx';
import { PrintableCardPage } from './PrintableCardPage.jsx';

export const membersArea = {
  resources: [
    {
      name: 'members',
      list: MemberList,
      show: MemberShow,
      create: MemberCreate,
      edit: MemberEdit,
      adminOnly: true,
    },
    {
      name: 'plans',
      list: PlanList,
      create: PlanCreate,
      edit: PlanEdit,
      adminOnly: true,
    },
  ],
  routes: [
    { path: '/members/import', Component: ImportPage, adminOnly: true },
    {
      path: '/members/:id/card',
      Component: PrintableCardPage,
      adminOnly: true,
    },
  ],
  menuItems: [
    {
      section: 'community',
      label: 'members.title',
      icon: Users,
      to: '/members',
      adminOnly: true,
    },
    {
      section: 'community',
      label: 'members.cardCheck',
      icon: Maximize,
      href: '/admin/card-check/',
    },
    {
      section: 'money',
      label: 'plans.title',
      icon: Tag,
      to: '/plans',
      adminOnly: true,
    },
  ],
  messages: { en: { ...en, ...importEn }, fr: { ...fr, ...importFr } },
};
