import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { ReportStatus } from './ReportStatus';
import { useReportActions } from './useReportActions';

const STATUS_LABEL_KEYS = {
  saved: 'reading:reports.availableOffline',
  outdated: 'reading:reports.newVersion',
  failed: 'reading:reports.failed',
};

const getButton = (actions, openOptions) => {
  if (actions.status === 'downloading') {
    return { name: 'cancel', icon: 'x', onPress: actions.cancelDownload };
  }
  if (actions.savedFileName) {
    return { name: 'more', icon: 'more-horizontal', onPress: openOptions };
  }
  return actions.status === 'failed'
    ? { name: 'retry', icon: 'rotate-cw', onPress: actions.openReport }
    : { name: 'download', icon: 'download', onPress: actions.openReport };
};

/** A report that downloads and opens on a tap. `titleContent` replaces the plain title. */
export const ReportRow = ({
  report,
  titleContent = report.title,
  tileSize,
  style,
}) => {
  const { t } = useTranslation('reading');
  const { formatFileSize } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = useReportActions(report);
  const { status, percent } = actions;
  const { title } = report;
  const subtitle = `${report.periodLabel} · ${formatFileSize(report.sizeBytes)}`;
  const statusLabel = STATUS_LABEL_KEYS[status] && t(STATUS_LABEL_KEYS[status]);
  const button = getButton(actions, () => setIsSheetOpen(true));

  // The button is a sibling of the row, since screen readers skip nested controls.
  return (
    <View style={styles.container}>
      <ListRow
        leading={<IconTile icon="file-text" size={tileSize} />}
        title={titleContent}
        subtitle={subtitle}
        label={[title, subtitle, statusLabel].filter(Boolean).join(', ')}
        trailing={null}
        onPress={status === 'downloading' ? undefined : actions.openReport}
        style={[styles.row, style]}
      >
        <ReportStatus status={status} percent={percent} title={title} />
      </ListRow>
      <IconButton
        icon={button.icon}
        label={t(`reports.actions.${button.name}`, { title })}
        onPress={button.onPress}
        style={styles.button}
      />
      {isSheetOpen && (
        <ReportOptionsSheet
          title={title}
          subtitle={subtitle}
          isOutdated={status !== 'saved'}
          onOpenSavedCopy={actions.openSavedCopy}
          onRemove={actions.removeReport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingRight: 64 },
  button: { position: 'absolute', right: spacing.md },
});
