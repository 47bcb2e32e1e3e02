import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** A project's formatted `raised`, `goal` and `percent`, and the `label` that reads all three. */
export const useProgressTexts = project => {
  const { t } = useTranslation('donations');
  const { formatMoney, formatPercent } = useFormatters();
  const texts = {
    raised: formatMoney(project.raisedMinor, project.currency),
    goal: formatMoney(project.goalMinor, project.currency),
    percent: formatPercent(project.percentRaised),
  };
  return { ...texts, label: t('projects.progress', texts) };
};
