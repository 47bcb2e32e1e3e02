const CATEGORY_STYLES = {
  works: { icon: 'tool', tone: 'water' },
  equipment: { icon: 'cpu', tone: 'education' },
  supplies: { icon: 'package', tone: 'humanitarian' },
  people: { icon: 'users', tone: 'health' },
  transport: { icon: 'truck', tone: 'food' },
  administration: { icon: 'file-text', tone: 'culture' },
  other: { icon: 'more-horizontal', tone: 'neutral' },
};

/** Returns `{ icon, tone, name }`. A category newer than this release reads as Other. */
export const describeCategory = (category, t) => {
  const knownCategory = category in CATEGORY_STYLES ? category : 'other';
  return {
    ...CATEGORY_STYLES[knownCategory],
    name: t(`treasury:categories.${knownCategory}`),
  };
};
