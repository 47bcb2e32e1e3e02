import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appPackage from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useRefreshAccount } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { MemberSummary } from './MemberSummary';
import { MenuRow } from './MenuRow';
import { SignOutRow } from './SignOutRow';
import { VisitorWelcome } from './VisitorWelcome';
import { YearlyTotal } from './YearlyTotal';

export const AccountScreen = () => {
  const { t } = useTranslation('accounts');
  const { isSignedIn } = useSession();
  const refreshAccount = useRefreshAccount();
  const languageRow = (
    <MenuRow icon="globe" title={t('language.title')} routeName="Language" />
  );

  return (
    // The key returns to the top when the session changes.
    <Screen
      key={isSignedIn}
      header={<Header variant="tab" title={t('common:tabs.account')} />}
      onRefresh={isSignedIn ? refreshAccount : undefined}
    >
      {isSignedIn ? (
        <>
          <MemberSummary />
          <YearlyTotal />
          <RowGroup>
            <MenuRow
              icon="credit-card"
              title={t('card.title')}
              routeName="MemberCard"
            />
            <MenuRow
              icon="heart"
              title={t('donations.title')}
              routeName="MyDonations"
            />
            <MenuRow
              icon="file-text"
              title={t('payments.title')}
              routeName="PaymentHistory"
            />
          </RowGroup>
          <RowGroup>
            <MenuRow
              icon="user"
              title={t('profile.title')}
              routeName="Profile"
            />
            <MenuRow
              icon="bell"
              title={t('menu.notifications')}
              routeName="NotificationSettings"
            />
            {languageRow}
          </RowGroup>
        </>
      ) : (
        <>
          <VisitorWelcome />
          <RowGroup>
            <MenuRow
              icon="award"
              title={t('membership.joinTitle')}
              routeName="Membership"
            />
            {languageRow}
          </RowGroup>
        </>
      )}
      <RowGroup>
        <MenuRow icon="info" title={t('menu.about')} routeName="Pages" />
        <MenuRow
          icon="pie-chart"
          title={t('treasury:spending.generalFund')}
          routeName="ProjectSpending"
        />
        <MenuRow
          icon="shield"
          title={t('erasure.title')}
          routeName="DataErasure"
        />
      </RowGroup>
      {isSignedIn && (
        <RowGroup>
          <SignOutRow />
          <MenuRow
            icon="trash-2"
            tone="danger"
            title={t('deleteAccount.title')}
            routeName="DeleteAccount"
          />
        </RowGroup>
      )}
      <AppText
        variant="small"
        color="textMuted"
        align="center"
        style={styles.version}
      >
        {`${t('common:appName')} ${appPackage.version}`}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({ version: { marginTop: spacing.sm } });
