import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ExpandableImage } from '../../components/ExpandableImage';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, radii, spacing } from '../../theme';

// The timeline is not virtualised, and every mounted update downloads its images.
const UPDATE_BATCH_SIZE = 10;

const UpdateImages = ({ update: { imageUrls, title }, domain }) => {
  const isSingle = imageUrls.length === 1;
  return (
    <View style={styles.images}>
      {imageUrls.map(url => (
        <ExpandableImage
          key={url}
          url={url}
          galleryUrls={imageUrls}
          description={title}
          domain={domain}
          size={isSingle ? 'medium' : 'small'}
          style={isSingle ? styles.singleImage : styles.thumbnail}
        />
      ))}
    </View>
  );
};

const TimelineEntry = ({ update, domain, isLatest }) => {
  const { formatDate } = useFormatters();
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, isLatest && styles.latestDot]} />
        <View style={styles.line} />
      </View>
      <View style={styles.content}>
        <AppText variant="small" color="textMuted">
          {formatDate(update.date)}
        </AppText>
        <AppText variant="bodyStrong">{update.title}</AppText>
        {update.body ? <AppText color="textBody">{update.body}</AppText> : null}
        {update.imageUrls.length > 0 && (
          <UpdateImages update={update} domain={domain} />
        )}
      </View>
    </View>
  );
};

export const ProjectTimeline = ({ project: { updates, domain } }) => {
  const { t } = useTranslation('donations');
  const [visibleCount, setVisibleCount] = useState(UPDATE_BATCH_SIZE);
  return (
    <>
      <SectionHeader title={t('project.updates')} />
      <View>
        {updates.length === 0 && (
          <AppText color="textMuted">{t('project.noUpdates')}</AppText>
        )}
        {updates.slice(0, visibleCount).map((update, index) => (
          <TimelineEntry
            key={update.id}
            update={update}
            domain={domain}
            isLatest={index === 0}
          />
        ))}
      </View>
      {updates.length > visibleCount && (
        <Button
          variant="link"
          label={t('project.earlierUpdates')}
          onPress={() => setVisibleCount(visibleCount + UPDATE_BATCH_SIZE)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: 3, paddingTop: 3 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  latestDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: 2, paddingBottom: spacing.lg },
  images: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  singleImage: { width: '100%', aspectRatio: 2 },
  thumbnail: { width: 104, height: 78 },
});
