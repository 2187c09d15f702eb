/**
 * Runs `operation(connection)` in a transaction and returns its result. Any
 * error, including one from COMMIT, rolls back and is rethrown.
 */
export const runInTransaction = async (connection, operation) => {
  try {
    await connection.execute('BEGIN', []);
    const result = await operation(connection);
    await connection.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back
    // and ROLLBACK fails. The original error is the one to report.
    await connection.execute('ROLLBACK', []).catch(() => {});
    throw error;
  }
};
