import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientBlock } from '../../components/GradientBlock';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RichText } from '../../components/RichText';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonText } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { usePage } from '../../hooks/usePages';
import { radii, spacing } from '../../theme';
import { getPageIcon } from './getPageIcon';
import { parseQuestions } from './parseQuestions';
import { QuestionCard } from './QuestionCard';

const PageSkeleton = () => (
  <>
    <SkeletonBlock height={124} radius={radii.block} />
    <Card>
      <SkeletonText lineCount={8} />
    </Card>
  </>
);

const PageBody = ({ html }) => {
  const questions = parseQuestions(html);
  if (!questions) {
    return (
      <Card style={styles.body}>
        <RichText html={html} />
      </Card>
    );
  }
  return (
    <>
      {questions.introHtml ? (
        <View style={styles.intro}>
          <RichText html={questions.introHtml} />
        </View>
      ) : null}
      {questions.entries.map((entry, index) => (
        <QuestionCard key={index} {...entry} />
      ))}
    </>
  );
};

export const PageDetailScreen = ({ route }) => {
  const { t } = useTranslation('reading');
  const { language } = useLanguage();
  const { formatLongDate } = useFormatters();
  const query = usePage(route.params.slug);

  return (
    <Screen
      header={<Header title={t('pages.title')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {page => (
          <>
            <GradientBlock style={styles.titleBlock}>
              <Icon name={getPageIcon(page.slug)} size={24} color="accent" />
              <AppText role="heading" variant="title" color="textInverse">
                {page.title}
              </AppText>
            </GradientBlock>
            {page.language !== language && (
              <Notice icon="globe" message={t('pages.otherLanguage')} />
            )}
            <PageBody html={page.body} />
            <AppText variant="small" color="textMuted" align="center">
              {t('pages.updated', { date: formatLongDate(page.updatedAt) })}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  titleBlock: { gap: spacing.md },
  // Rich text ends with the margin of its last block.
  body: { paddingBottom: spacing.xs },
  intro: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
