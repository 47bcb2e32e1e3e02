import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { FlagEntrySheet } from './FlagEntrySheet';

export const FlagEntryButton = ({ entry, style }) => {
  const { t } = useTranslation('reading');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const displayName = entry.displayName ?? t('common:anonymous');

  return (
    <>
      <IconButton
        variant="plain"
        icon="flag"
        label={t('flags.open', { displayName })}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <FlagEntrySheet
          entry={entry}
          displayName={displayName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
