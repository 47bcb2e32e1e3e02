import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useCachedPhoto } from '../../hooks/useCachedPhoto';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdatePhoto } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { PhotoSources } from './PhotoSources';

/** The profile photo. A change is saved at once, apart from the form. */
export const PhotoEditor = () => {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const photoUri = useCachedPhoto();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { mutate, isPending, error, variables: lastPhoto } = useUpdatePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const savePhoto = photo => {
    setIsSheetOpen(false);
    mutate(photo, {
      onSuccess: () => showToast(t(photo ? 'photo.saved' : 'photo.removed')),
    });
  };
  const refusalCode = error?.fieldErrors?.photo;
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => savePhoto(lastPhoto),
  };

  return (
    <>
      <View style={styles.identity}>
        <Avatar
          name={user.fullName}
          photoUrl={isPending ? lastPhoto?.uri : photoUri}
          size={96}
          tone="accent"
        />
        <AppText color="textMuted" align="center">
          {user.email}
        </AppText>
        <Button
          variant="outline"
          size="small"
          icon="camera"
          label={t('photo.change')}
          busy={isPending}
          disabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {error && (
        <Notice
          tone="danger"
          title={t('photo.notSaved')}
          message={getErrorMessage(refusalCode ?? error)}
          action={refusalCode || isOffline ? undefined : retryAction}
        />
      )}
      <BottomSheet
        visible={isSheetOpen}
        title={t('photo.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <PhotoSources hasPhoto={Boolean(user.photoUrl)} onChange={savePhoto} />
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
