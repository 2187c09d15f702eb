export const INJECTED_ERROR = new Error('Injected statement failure');

/**
 * Wraps `connection` and records its SQL in `statements`. After
 * `failStatement(index)`, the statement at that index from now rejects with
 * INJECTED_ERROR instead of running. With `shouldRollBack`, the transaction is
 * rolled back first, as SQLite does after a full disk or an I/O error.
 */
export const createFaultyConnection = connection => {
  const statements = [];
  let fault = null;

  const execute = async (sql, parameters) => {
    const index = statements.length;
    statements.push(sql);
    if (index !== fault?.index) {
      return connection.execute(sql, parameters);
    }
    if (fault.shouldRollBack && sql !== 'BEGIN') {
      await connection.execute('ROLLBACK');
    }
    throw INJECTED_ERROR;
  };

  const failStatement = (index, {shouldRollBack = false} = {}) => {
    fault = {index: statements.length + index, shouldRollBack};
  };

  return {...connection, execute, statements, failStatement};
};
