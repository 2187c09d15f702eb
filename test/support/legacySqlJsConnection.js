import {Database} from 'sql.js-legacy';
import {createSqlJsConnection} from '../../dev/sqlJsConnection';

/** Returns a connection to an empty SQLite 3.8.7, older than Android 7's. */
export const createLegacySqlJsConnection = () =>
  createSqlJsConnection({openDatabase: () => new Database()});
