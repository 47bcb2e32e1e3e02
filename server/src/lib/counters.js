/**
 * Returns the next value of a counter that restarts each year. The row stays
 * locked until `transaction` ends, so values have no gaps or duplicates.
 */
export async function incrementYearlyCounter(transaction, name, year) {
  const [{ lastValue }] = await transaction('yearly_counters')
    .insert({ name, year, lastValue: 1 })
    .onConflict(['name', 'year'])
    .merge({ lastValue: transaction.raw('yearly_counters.last_value + 1') })
    .returning('last_value');
  return lastValue;
}
