import { createStaffUser } from '../../src/staff/staffUsers.js';

const password = 'yiriwa-staff';

export const STAFF_LOGINS = [
  {
    email: 'admin@example.org',
    password,
    fullName: 'Mariama Diallo',
    role: 'admin',
    description: 'Back office admin',
  },
  {
    email: 'editor@example.org',
    password,
    fullName: 'Ousmane Sow',
    role: 'editor',
    description: 'Back office editor',
  },
];

export async function seedStaffUsers({ database }) {
  for (const login of STAFF_LOGINS) {
    await createStaffUser(database, login);
  }
}

export async function seedSettings({ database }) {
  await database('foundation_settings').update({
    legalName: 'Fondation Yiriwa',
    address: '12 rue de Thiong, Dakar, Sénégal',
    registrationNumber: 'NINEA 000123456',
    contactEmail: 'contact@example.org',
    contactPhone: '+221 33 800 00 00',
  });
}
