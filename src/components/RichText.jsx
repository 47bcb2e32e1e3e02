import { RenderHTML } from '@native-html/render';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAdapters } from '../hooks/useAdapters';
import { spacing } from '../theme';
import { ExpandableImage } from './ExpandableImage';
import {
  baseStyle,
  classesStyles,
  domVisitors,
  systemFonts,
  tagsStyles,
} from './richTextStyles';
import { useToast } from './Toast';

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

const ImageRenderer = ({ tnode }) => (
  <ExpandableImage
    url={tnode.attributes.src}
    description={tnode.attributes.alt}
    style={styles.image}
  />
);

const RENDERERS = { img: ImageRenderer };

/** Renders the sanitised HTML that staff publish, in the app's type. */
export const RichText = memo(({ html }) => {
  const { t } = useTranslation('common');
  const { links } = useAdapters();
  const showToast = useToast();
  const { width } = useWindowDimensions();

  const renderersProps = useMemo(() => {
    const showFailure = () => showToast(t('links.failed'), { tone: 'danger' });
    const openLink = (_event, url) =>
      OPENABLE_URL_PATTERN.test(url)
        ? links.openUrl(url).catch(showFailure)
        : showFailure();
    return { a: { onPress: openLink } };
  }, [links, showToast, t]);

  return html ? (
    <RenderHTML
      source={{ html }}
      contentWidth={width - 2 * spacing.gutter}
      baseStyle={baseStyle}
      tagsStyles={tagsStyles}
      classesStyles={classesStyles}
      domVisitors={domVisitors}
      systemFonts={systemFonts}
      renderers={RENDERERS}
      renderersProps={renderersProps}
      enableCSSInlineProcessing={false}
    />
  ) : null;
});

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.6, marginBottom: spacing.md },
});
