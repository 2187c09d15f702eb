import {AppError, ErrorCode} from 'domain/errorCodes';
import {MIGRATIONS, SCHEMA_VERSION} from './migrations';
import {runInTransaction} from './transaction';

/** Returns the first column of the first row, or undefined without rows. */
const runPragma = async (connection, pragma) => {
  const [row = {}] = await connection.execute(`PRAGMA ${pragma}`, []);
  return Object.values(row)[0];
};

const assertVersionSupported = version => {
  if (version > SCHEMA_VERSION) {
    throw new AppError(
      ErrorCode.DATABASE_TOO_NEW,
      `user_version ${version} exceeds the supported version ${SCHEMA_VERSION}`,
    );
  }
};

const assertIntact = async connection => {
  const result = await runPragma(connection, 'quick_check(1)');
  if (result !== 'ok') {
    throw new AppError(
      ErrorCode.DATABASE_CORRUPT,
      `PRAGMA quick_check returned: ${result}`,
    );
  }
};

const configureConnection = async connection => {
  await runPragma(connection, 'synchronous = FULL');
  await runPragma(connection, 'foreign_keys = ON');
  // SQLite ignores a pragma that it cannot apply, and deletes rely on cascades.
  const foreignKeys = await runPragma(connection, 'foreign_keys');
  if (foreignKeys !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${foreignKeys}, expected 1`);
  }
};

const migrateFrom = async (connection, storedVersion) => {
  for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
    await runInTransaction(connection, async () => {
      for (const statement of MIGRATIONS[version]) {
        await connection.execute(statement, []);
      }
      await runPragma(connection, `user_version = ${version + 1}`);
    });
  }
};

/**
 * Checks, configures and migrates the database of an open `connection`. The
 * checks only read, so a refused database is not modified.
 */
export const prepareDatabase = async connection => {
  const storedVersion = await runPragma(connection, 'user_version');
  assertVersionSupported(storedVersion);
  await assertIntact(connection);
  await configureConnection(connection);
  await migrateFrom(connection, storedVersion);
};
