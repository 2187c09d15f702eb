// `argumentMap` may be partial here. It must contain the question, both
// points, any link between them, and any path from the parent up to the child.
import {AppError} from '../errorCodes';
import {findLinkError, findMoveError} from '../linkRules';
import {linkKindSchema, parseFields} from '../schemas';

const assertLinkAllowed = (errorCode, {childPointId, parentPointId}) => {
  if (errorCode !== null) {
    throw new AppError(
      errorCode,
      `Cannot link childPointId "${childPointId}" to parentPointId "${parentPointId}": ${errorCode}`,
    );
  }
};

/** Returns the link of the pair of points, or undefined. */
export const findPairLink = ({links}, {childPointId, parentPointId}) =>
  links.find(
    link =>
      link.childPointId === childPointId &&
      link.parentPointId === parentPointId,
  );

/** Returns a new link, or the pair's existing link with its kind changed. */
export const applyLinkFields = (
  argumentMap,
  {childPointId, parentPointId, kind},
  {createId, currentTime},
) => {
  const fields = {
    childPointId,
    parentPointId,
    kind: parseFields(linkKindSchema, kind),
  };
  assertLinkAllowed(findLinkError(argumentMap, fields), fields);
  const pairLink = findPairLink(argumentMap, fields);
  if (pairLink) {
    return {...pairLink, ...fields};
  }
  return {
    id: createId(),
    questionId: argumentMap.question.id,
    ...fields,
    createdAt: currentTime,
  };
};

export const applyLinkMove = (argumentMap, link, {parentPointId, kind}) => {
  const movedLink = {
    ...link,
    parentPointId,
    kind: parseFields(linkKindSchema, kind),
  };
  assertLinkAllowed(findMoveError(argumentMap, movedLink), movedLink);
  return movedLink;
};
