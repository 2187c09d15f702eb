import {AppError, ErrorCode} from 'domain/errorCodes';
import {prepareDatabase} from './prepareDatabase';
import {runInTransaction} from './transaction';

// Android reports no result code, so corruption is identified by its message.
const CORRUPTION_PATTERN =
  /not a database|disk image is malformed|malformed database schema/i;

const rethrowClassifiedError = error => {
  if (!(error instanceof AppError) && CORRUPTION_PATTERN.test(error.message)) {
    throw new AppError(ErrorCode.DATABASE_CORRUPT, error.message);
  }
  throw error;
};

/**
 * Returns `{open, read, write}` for `connection`. Operations run one at a
 * time, in call order, so a read never sees an uncommitted write. `read` and
 * `write` pass `connection` to their operation; `write` adds a transaction.
 */
export const createDatabase = connection => {
  let queueTail = Promise.resolve();
  let isOpen = false;

  const enqueueOperation = operation => {
    const result = queueTail.then(operation).catch(rethrowClassifiedError);
    // The caller receives the rejection through `result`.
    queueTail = result.catch(() => {});
    return result;
  };

  const openConnection = async () => {
    if (isOpen) {
      return;
    }
    await connection.open();
    try {
      await prepareDatabase(connection);
    } catch (error) {
      // Closing lets a retry open the file again. `error` takes precedence.
      await connection.close().catch(() => {});
      throw error;
    }
    isOpen = true;
  };

  const enqueueWhenOpen = operation =>
    enqueueOperation(() => {
      if (!isOpen) {
        throw new Error('The database is not open: call open() first');
      }
      return operation(connection);
    });

  return {
    open: () => enqueueOperation(openConnection),
    read: enqueueWhenOpen,
    write: operation =>
      enqueueWhenOpen(() => runInTransaction(connection, operation)),
  };
};
