import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAdapters } from '../../hooks/useAdapters';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { PHOTO_SOURCES, usePhotoPicker } from './usePhotoPicker';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image' };

/**
 * The ways to change the photo; a denied source shows its explanation instead.
 * The enclosing sheet stays open during a pick: iOS cannot present a picker from a closing modal.
 */
export const PhotoSources = ({ hasPhoto, onChange }) => {
  const { t } = useTranslation('accounts');
  const { permissions } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const { isDenied, errorCode, pickPhoto } = usePhotoPicker(onChange);

  return (
    <>
      {errorCode && (
        <Notice tone="danger" message={getErrorMessage(errorCode)} />
      )}
      {PHOTO_SOURCES.map(source =>
        isDenied[source] ? (
          <Notice
            key={source}
            tone="warning"
            icon={SOURCE_ICONS[source]}
            title={t(`photo.${source}.deniedTitle`)}
            message={t(`photo.${source}.deniedMessage`)}
            action={{
              label: t('common:actions.openSettings'),
              onPress: () => permissions.openSettings(),
            }}
          />
        ) : (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`photo.${source}.label`)}
            onPress={() => pickPhoto(source)}
            style={styles.row}
          />
        ),
      )}
      {hasPhoto && (
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('photo.remove')}
          trailing={null}
          onPress={() => onChange(null)}
          style={styles.row}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0 },
});
