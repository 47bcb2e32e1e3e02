import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export const HomeScreen = () => {
  const { t } = useTranslation();
  return <Screen header={<Header variant="tab" title={t('tabs.home')} />} />;
};
