import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getPageIcon } from '../pages/getPageIcon';
import { ReportRow } from '../reports/ReportRow';
import { HighlightedText } from './HighlightedText';

/** Shows the excerpt that matched, or `subtitle` when the title alone did. */
const ResultRow = ({ result, subtitle, routeName, params, ...rowProps }) => {
  const navigation = useNavigation();
  const { title, titleSegments, excerptSegments } = result;
  return (
    <ListRow
      label={title}
      title={<HighlightedText segments={titleSegments} />}
      titleVariant="bodyStrong"
      subtitle={
        excerptSegments.length > 0 ? (
          <HighlightedText segments={excerptSegments} />
        ) : (
          subtitle
        )
      }
      onPress={() => navigation.navigate(routeName, params)}
      {...rowProps}
    />
  );
};

const ProjectResult = ({ result }) => (
  <ResultRow
    result={result}
    leading={<Thumbnail url={result.coverUrl} domain={result.domain} />}
    subtitle={result.summary}
    trailing={null}
    routeName="ProjectDetail"
    params={{ projectId: result.id }}
  />
);

const NewsResult = ({ result }) => (
  <ResultRow
    result={result}
    leading={<Thumbnail url={result.imageUrl} />}
    subtitle={useFormatters().formatDate(result.publishedAt)}
    trailing={null}
    routeName="NewsDetail"
    params={{ newsId: result.id }}
  />
);

const ReportResult = ({ result }) => (
  <ReportRow
    report={result}
    titleContent={<HighlightedText segments={result.titleSegments} />}
  />
);

const PageResult = ({ result }) => (
  <ResultRow
    result={result}
    leading={<IconTile icon={getPageIcon(result.slug)} />}
    routeName="PageDetail"
    params={{ slug: result.slug }}
  />
);

const ROWS_BY_GROUP = {
  projects: ProjectResult,
  news: NewsResult,
  reports: ReportResult,
  pages: PageResult,
};

export const SearchResults = ({ groups }) => {
  const { t } = useTranslation('reading');
  return Object.entries(ROWS_BY_GROUP)
    .filter(([groupName]) => groups[groupName].length > 0)
    .map(([groupName, Row], index) => (
      <Fragment key={groupName}>
        <SectionHeader
          title={t(`search.groups.${groupName}`)}
          style={index > 0 && styles.laterHeader}
        />
        <RowGroup testID={`search-${groupName}`}>
          {groups[groupName].map(result => (
            <Row key={result.id} result={result} />
          ))}
        </RowGroup>
      </Fragment>
    ));
};

const styles = StyleSheet.create({
  laterHeader: { marginTop: spacing.sm },
});
