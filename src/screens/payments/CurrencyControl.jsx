import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';

const OPTIONS = [
  { value: 'EUR', label: 'EUR' },
  { value: 'XOF', label: 'F CFA' },
];

export const CurrencyControl = controlProps => {
  const { t } = useTranslation('donations');
  return (
    <SegmentedControl
      label={t('sheet.currency')}
      options={OPTIONS}
      {...controlProps}
    />
  );
};
