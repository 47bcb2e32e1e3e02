import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SignedOutState } from '../../components/SignedOutState';
import { useSocket } from '../../hooks/useSocket';
import { Composer } from './Composer';
import { Thread } from './Thread';

export const MessagesScreen = () => {
  const { t } = useTranslation('messaging');
  const isSignedIn = useSocket() !== null;
  const listRef = useRef(null);
  const header = <Header variant="tab" title={t('common:tabs.messages')} />;
  const scrollToLatestMessage = () =>
    listRef.current?.scrollToOffset({ offset: 0 });

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignedOutState
          icon="message-circle"
          title={t('thread.signedOut.title')}
          message={t('thread.signedOut.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      scroll={false}
      footer={<Composer onSend={scrollToLatestMessage} />}
    >
      <Thread listRef={listRef} />
    </Screen>
  );
};
