import {
  applyDecisionFields,
  applyReviewFields,
  createDecisionRecord,
} from 'domain/edits/decisionEdits';
import {findRecord, getRecord, selectRecords} from '../recordReads';
import {DECISION_TABLE, LINK_TABLE, POINT_TABLE} from '../tables';
import {applyDelete, applyInsert, applyUpdate} from './questionEdit';

/** Reads the partial argument map of the root's direct contributors. */
const readRootContributors = async (connection, question) => ({
  question,
  links: await selectRecords(connection, LINK_TABLE, 'parentPointId = ?', [
    question.rootPointId,
  ]),
  points: await selectRecords(
    connection,
    POINT_TABLE,
    'id IN (SELECT childPointId FROM link WHERE parentPointId = ?)',
    [question.rootPointId],
  ),
});

export const saveDecision = async (context, {fields}) => {
  const {connection, question} = context;
  const storedDecision = await findRecord(
    connection,
    DECISION_TABLE,
    question.id,
  );
  if (storedDecision) {
    const decision = applyDecisionFields(storedDecision, fields);
    return applyUpdate(connection, DECISION_TABLE, storedDecision, decision);
  }
  const partialMap = await readRootContributors(connection, question);
  const decision = createDecisionRecord(partialMap, fields, context);
  return applyInsert(connection, DECISION_TABLE, decision);
};

export const saveReview = async (context, {fields}) => {
  const {connection, question} = context;
  const storedDecision = await getRecord(
    connection,
    DECISION_TABLE,
    question.id,
  );
  const decision = applyReviewFields(storedDecision, fields, context);
  return applyUpdate(connection, DECISION_TABLE, storedDecision, decision);
};

export const deleteDecision = async ({connection, question}) => {
  const decision = await getRecord(connection, DECISION_TABLE, question.id);
  return applyDelete(connection, DECISION_TABLE, decision);
};
