import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OptionRow } from '../../components/OptionRow';
import { QueryView } from '../../components/QueryView';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

const PlanRow = ({ plan, ...rowProps }) => {
  const { t } = useTranslation('accounts');
  const price = useFormatters().formatMoney(plan.priceMinor, plan.currency);
  const subtitle =
    plan.description ??
    t('membership.duration', { months: plan.durationMonths });

  return (
    <OptionRow
      title={plan.name}
      subtitle={subtitle}
      label={[plan.name, subtitle, price].join(', ')}
      value={
        <AppText
          variant={plan.currency === 'XOF' ? 'heading' : 'title'}
          color="navy"
          align="right"
        >
          {price}
        </AppText>
      }
      {...rowProps}
    />
  );
};

export const PlanList = ({ query, selectedPlan, onSelect }) => {
  const { t } = useTranslation('accounts');
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonRows count={2} />}
      isEmpty={plans => plans.length === 0}
      empty={{
        icon: 'award',
        title: t('membership.emptyTitle'),
        message: t('membership.emptyMessage'),
      }}
    >
      {plans => (
        <View
          role="radiogroup"
          aria-label={t('membership.choosePlan')}
          style={styles.plans}
        >
          {plans.map(plan => (
            <PlanRow
              key={plan.id}
              plan={plan}
              selected={plan.id === selectedPlan.id}
              onPress={() => onSelect(plan.id)}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({ plans: { gap: spacing.cardGap } });
