import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { domainIcons, spacing } from '../../theme';

const STATUSES = ['ongoing', 'planned', 'completed'];

/** `filters` is `{ domain, status }`; undefined matches every project. */
export const ProjectFilters = ({ filters, onChange }) => {
  const { t } = useTranslation('donations');
  const statusOptions = [
    { value: undefined, label: t('projects.all') },
    ...STATUSES.map(status => ({
      value: status,
      label: t(`common:statuses.${status}`),
    })),
  ];

  return (
    <View style={styles.filters}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('projects.domainFilter')}
        showsHorizontalScrollIndicator={false}
        style={styles.fullBleed}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('projects.all')}
          accessibilityLabel={t('projects.allDomains')}
          selected={!filters.domain}
          onPress={() => onChange({ ...filters, domain: undefined })}
        />
        {Object.entries(domainIcons).map(([domain, icon]) => (
          <Chip
            key={domain}
            label={t(`common:domains.${domain}`)}
            icon={icon}
            tone={domain}
            selected={filters.domain === domain}
            onPress={() => onChange({ ...filters, domain })}
          />
        ))}
      </ScrollView>
      <SegmentedControl
        label={t('projects.statusFilter')}
        options={statusOptions}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
