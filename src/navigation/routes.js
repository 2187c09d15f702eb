export const ROUTE_LIBRARY = 'Library';
export const ROUTE_SEARCH = 'Search';
export const ROUTE_ABOUT = 'About';
export const ROUTE_BACKUP = 'Backup';

// Every route below carries `questionId`; further parameters are noted.
export const ROUTE_QUESTION = 'Question';
export const ROUTE_MAP_TAB = 'Map';
export const ROUTE_ACTIONS_TAB = 'Actions';
export const ROUTE_POINT_DETAIL = 'PointDetail'; // pointId
export const ROUTE_POINT_EDITOR = 'PointEditor'; // pointId, focusedField?
export const ROUTE_NEW_REASON = 'NewReason'; // pointId of the parent, kind
export const ROUTE_LINK_PICKER = 'LinkPicker'; // pointId of the parent, kind
export const ROUTE_PARENT_PICKER = 'ParentPicker'; // pointId, kind, linkId?
export const ROUTE_TASK_EDITOR = 'TaskEditor'; // taskId? or pointId?
export const ROUTE_WHAT_IF = 'WhatIf'; // pointId
export const ROUTE_DECISION = 'Decision';
export const ROUTE_DECISION_EDITOR = 'DecisionEditor';
export const ROUTE_REVIEW_EDITOR = 'ReviewEditor';
export const ROUTE_SHARE_OUTLINE = 'ShareOutline';
export const ROUTE_QUESTION_BACKUP = 'QuestionBackup';
