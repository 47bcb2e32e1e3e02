export function findUserByEmail(database, email) {
  return database('users').where({ email }).first();
}

/**
 * Locks and returns the users row, or undefined once it is deleted. A
 * transaction that writes both a user and their payments locks the user first,
 * so that erasure and settlement cannot deadlock.
 */
export function lockUser(transaction, userId) {
  return transaction('users').where({ id: userId }).forNoKeyUpdate().first();
}

export async function updateUser(database, userId, changes) {
  const [user] = await database('users')
    .where({ id: userId })
    .update(changes)
    .returning('*');
  return user;
}
