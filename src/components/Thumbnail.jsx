import { StyleSheet } from 'react-native';
import { radii } from '../theme';
import { CoverImage } from './CoverImage';

/** The small cover that leads a row. */
export const Thumbnail = ({ url, domain }) => (
  <CoverImage url={url} domain={domain} size="small" style={styles.thumbnail} />
);

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 60, borderRadius: radii.input },
});
