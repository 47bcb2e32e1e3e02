import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { isPaidStatus } from '../../hooks/usePayment';
import { useTransfer } from '../../hooks/useTransfer';
import { radii } from '../../theme';
import { AccountCard } from './AccountCard';
import { CancelTransferButton } from './CancelTransferButton';
import { formatInlineReference } from './formatInlineReference';
import { SenderDetails } from './SenderDetails';
import { TransferSummary } from './TransferSummary';

const TransferSkeleton = () => (
  <>
    <SkeletonBlock height={200} radius={radii.block} />
    <SkeletonBlock width="45%" height={18} />
    <SkeletonBlock height={190} radius={radii.card} />
  </>
);

const Instructions = ({ transfer }) => {
  const { t } = useTranslation('treasury');
  const { accounts, payerEmail } = transfer;
  return (
    <>
      <TransferSummary transfer={transfer} />
      <AppText color="textMuted">{t('transfer.instruction')}</AppText>
      {accounts.length === 0 ? (
        <Notice tone="warning" message={t('transfer.noAccount')} />
      ) : (
        <SectionHeader
          title={t('transfer.sendTo', { count: accounts.length })}
        />
      )}
      {accounts.map(account => (
        <AccountCard key={account.id} account={account} />
      ))}
      <SectionHeader title={t('transfer.afterSending')} />
      <SenderDetails transfer={transfer} />
      <Notice
        icon="clock"
        message={
          payerEmail
            ? t('transfer.nextStepByMail', { email: payerEmail })
            : t('transfer.nextStep')
        }
      />
      <CancelTransferButton paymentId={transfer.id} />
    </>
  );
};

export const TransferInstructionsScreen = ({ navigation, route }) => {
  const { paymentId } = route.params;
  const { t } = useTranslation('treasury');
  const query = useTransfer(paymentId);
  const isFocused = useIsFocused();
  const isPaid = isPaidStatus(query.data?.status);

  useEffect(() => {
    if (isPaid && isFocused) {
      navigation.popTo('Receipt', { paymentId, isNew: true });
    }
  }, [isPaid, isFocused, navigation, paymentId]);

  return (
    <Screen
      header={<Header title={t('transfer.title')} />}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label={t('common:actions.done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<TransferSkeleton />}>
        {transfer => (
          <>
            {transfer.status === 'pending' && (
              <Instructions transfer={transfer} />
            )}
            {transfer.status === 'failed' && (
              <StateView
                icon="x"
                tone="neutral"
                title={t('cancel.doneTitle')}
                message={t('cancel.doneMessage', {
                  reference: formatInlineReference(transfer),
                })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
