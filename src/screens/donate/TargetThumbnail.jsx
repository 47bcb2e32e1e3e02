import { StyleSheet } from 'react-native';

import { CoverImage } from '../../components/CoverImage';
import { IconTile } from '../../components/IconTile';
import { radii } from '../../theme';

const SIZE = 48;

/** A project's cover, or the general fund's icon when `project` is null. */
export const TargetThumbnail = ({ project }) =>
  project ? (
    <CoverImage
      url={project.coverUrl}
      domain={project.domain}
      size="small"
      style={styles.cover}
    />
  ) : (
    <IconTile icon="globe" size={SIZE} />
  );

const styles = StyleSheet.create({
  cover: { width: SIZE, height: SIZE, borderRadius: radii.input },
});
