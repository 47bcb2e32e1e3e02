import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useExpenses, useSpending } from '../../hooks/useSpending';
import { spacing } from '../../theme';
import { keepOnOneLine } from '../../utils/keepOnOneLine';
import { describeCategory } from './expenseCategories';
import { SpendingCard } from './SpendingCard';

const ExpenseRow = ({ expense }) => {
  const { t } = useTranslation('treasury');
  const { formatDate, formatMoney } = useFormatters();
  const { icon, tone, name } = describeCategory(expense.category, t);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={expense.label}
      subtitle={`${name} · ${keepOnOneLine(formatDate(expense.date))}`}
    >
      <AppText variant="bodyStrong" color="navy">
        {formatMoney(expense.amountMinor, expense.currency, { exact: true })}
      </AppText>
    </ListRow>
  );
};

/** Without a `projectId`, it shows the general fund. */
export const ProjectSpendingScreen = ({ route }) => {
  const projectId = route.params?.projectId;
  const { t } = useTranslation('treasury');
  const spendingQuery = useSpending(projectId);
  const expensesQuery = useExpenses(projectId);
  const refetch = () =>
    Promise.all([spendingQuery.refetch(), expensesQuery.refetch()]);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t(projectId ? 'spending.title' : 'common:generalFund')}
        />
      }
    >
      <PagedList
        grouped
        query={{ ...expensesQuery, refetch }}
        header={
          spendingQuery.data?.categories.length > 0 && (
            <View style={styles.header}>
              <SpendingCard spending={spendingQuery.data} />
              <SectionHeader title={t('spending.expenses')} />
            </View>
          )
        }
        renderItem={({ item }) => <ExpenseRow expense={item} />}
        empty={{
          icon: 'pie-chart',
          title: t('spending.emptyTitle'),
          message: t('spending.emptyMessage'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.cardGap } });
