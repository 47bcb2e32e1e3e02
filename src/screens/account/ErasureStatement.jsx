import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

/** What deleting an account or erasing data removes, and what stays. */
export const ErasureStatement = () => {
  const { t } = useTranslation('accounts');
  return (
    <RowGroup>
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('statement.erasedTitle')}
        subtitle={t('statement.erased')}
      />
      <ListRow
        icon="archive"
        tone="neutral"
        title={t('statement.keptTitle')}
        subtitle={t('statement.kept')}
      />
    </RowGroup>
  );
};
