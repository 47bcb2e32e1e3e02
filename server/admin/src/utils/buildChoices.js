/** Builds the `choices` of a select or filter, labelled by `<keyPrefix>.<id>`. */
export const buildChoices = (keyPrefix, ids) =>
  ids.map(id => ({ id, name: `${keyPrefix}.${id}` }));

export const CURRENCY_CHOICES = buildChoices('currencies', ['EUR', 'XOF']);
