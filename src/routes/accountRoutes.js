import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DataErasureScreen } from '../screens/account/DataErasureScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { LanguageScreen } from '../screens/account/LanguageScreen';
import { MyDonationsScreen } from '../screens/account/MyDonationsScreen';
import { PaymentHistoryScreen } from '../screens/account/PaymentHistoryScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { MemberCardScreen } from '../screens/membership/MemberCardScreen';
import { MembershipScreen } from '../screens/membership/MembershipScreen';
import { requireSession } from './requireSession';

/** @type {import('./stackRoutes').StackRoute[]} */
export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'Language', component: LanguageScreen },
  { name: 'DataErasure', component: DataErasureScreen },
  { name: 'Membership', component: MembershipScreen, path: 'membership' },
  { name: 'MemberCard', component: requireSession(MemberCardScreen) },
  { name: 'Profile', component: requireSession(ProfileScreen) },
  { name: 'ChangePassword', component: requireSession(ChangePasswordScreen) },
  { name: 'MyDonations', component: requireSession(MyDonationsScreen) },
  { name: 'PaymentHistory', component: requireSession(PaymentHistoryScreen) },
  { name: 'DeleteAccount', component: requireSession(DeleteAccountScreen) },
];
