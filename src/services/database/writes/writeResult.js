import {createRecordSet} from 'domain/records';
import {findQuestionSummary} from '../summaries';

/**
 * Returns the result of a write to `questionId`. `saved`, `deleted` and
 * `previous` are partial record sets; only an undoable write has `previous`.
 */
export const createWriteResult = async (
  connection,
  questionId,
  {saved, deleted, previous},
) => ({
  questionSummary: await findQuestionSummary(connection, questionId),
  savedRecords: createRecordSet(saved),
  deletedRecords: createRecordSet(deleted),
  ...(previous && {previousRecords: createRecordSet(previous)}),
});
