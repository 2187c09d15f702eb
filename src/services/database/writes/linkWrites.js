import {
  applyLinkFields,
  applyLinkMove,
  findPairLink,
} from 'domain/edits/linkEdits';
import {getQuestionRecord, getRecord, selectRecords} from '../recordReads';
import {LINK_TABLE, POINT_TABLE} from '../tables';
import {applyDelete, applyInsert, applyUpdate} from './questionEdit';

// The links above a parent point, if they lead to the child point; otherwise
// they cannot affect a link rule. UNION visits a shared ancestor once.
const ANCESTOR_LINK_CONDITION = `childPointId IN (
  WITH RECURSIVE ancestor (pointId) AS (
    SELECT id FROM point WHERE id = ? AND questionId = ?
    UNION
    SELECT link.parentPointId
    FROM ancestor CROSS JOIN link ON link.childPointId = ancestor.pointId
  )
  SELECT pointId FROM ancestor
  WHERE EXISTS (SELECT 1 FROM ancestor WHERE pointId = ?)
)`;

/**
 * Reads the part of the argument map that the link rules need for one pair of
 * points, so that the cost follows the parent's depth and not the map's size.
 */
const readPartialMap = async (
  {connection, question},
  {childPointId, parentPointId},
) => {
  const childPoint = await getRecord(connection, POINT_TABLE, childPointId);
  const parentPoint = await getRecord(connection, POINT_TABLE, parentPointId);
  const pairLinks = await selectRecords(
    connection,
    LINK_TABLE,
    'childPointId = ? AND parentPointId = ?',
    [childPointId, parentPointId],
  );
  const ancestorLinks = await selectRecords(
    connection,
    LINK_TABLE,
    ANCESTOR_LINK_CONDITION,
    [parentPointId, question.id, childPointId],
  );
  return {
    question,
    points: [childPoint, parentPoint],
    links: [...pairLinks, ...ancestorLinks],
  };
};

export const saveLink = async (context, fields) => {
  const partialMap = await readPartialMap(context, fields);
  const storedLink = findPairLink(partialMap, fields);
  const link = applyLinkFields(partialMap, fields, context);
  return storedLink
    ? applyUpdate(context.connection, LINK_TABLE, storedLink, link)
    : applyInsert(context.connection, LINK_TABLE, link);
};

export const moveLink = async (context, {linkId, parentPointId, kind}) => {
  const {connection} = context;
  const storedLink = await getQuestionRecord(context, LINK_TABLE, linkId);
  const partialMap = await readPartialMap(context, {
    childPointId: storedLink.childPointId,
    parentPointId,
  });
  const link = applyLinkMove(partialMap, storedLink, {parentPointId, kind});
  const changes = await applyUpdate(connection, LINK_TABLE, storedLink, link);
  return {...changes, previous: {links: [storedLink]}};
};

export const deleteLink = async (context, {linkId}) => {
  const link = await getQuestionRecord(context, LINK_TABLE, linkId);
  return applyDelete(context.connection, LINK_TABLE, link);
};
