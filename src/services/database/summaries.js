import {LinkKind, TaskStatus} from 'domain/records';

const createTotalSubquery = kind => `(
  SELECT coalesce(sum(point.importance), 0)
  FROM link CROSS JOIN point ON point.id = link.childPointId
  WHERE link.parentPointId = question.rootPointId AND link.kind = '${kind}'
)`;

// Correlated subqueries read only index ranges. Joining points and tasks
// instead would multiply their rows.
const SUMMARY_QUERY = `SELECT
  question.id AS id,
  question.title AS title,
  question.updatedAt AS updatedAt,
  (SELECT count(*) FROM point WHERE questionId = question.id) AS pointCount,
  (
    SELECT count(*) FROM task
    WHERE questionId = question.id AND status = '${TaskStatus.OPEN}'
  ) AS openTaskCount,
  ${createTotalSubquery(LinkKind.SUPPORT)} AS forTotal,
  ${createTotalSubquery(LinkKind.OBJECTION)} AS againstTotal,
  decision.decidedAt AS decidedAt,
  decision.reviewDueDate AS reviewDueDate,
  decision.reviewedAt AS reviewedAt
FROM question LEFT JOIN decision ON decision.questionId = question.id`;

const createSummary = ({decidedAt, reviewDueDate, reviewedAt, ...fields}) => ({
  ...fields,
  decision: decidedAt === null ? null : {reviewDueDate, reviewedAt},
});

export const listQuestionSummaries = async connection => {
  const rows = await connection.execute(
    `${SUMMARY_QUERY} ORDER BY question.updatedAt DESC, question.id DESC`,
    [],
  );
  return rows.map(createSummary);
};

/** Returns the summary of `questionId`, or null if there is no such question. */
export const findQuestionSummary = async (connection, questionId) => {
  const [row] = await connection.execute(
    `${SUMMARY_QUERY} WHERE question.id = ?`,
    [questionId],
  );
  return row ? createSummary(row) : null;
};
