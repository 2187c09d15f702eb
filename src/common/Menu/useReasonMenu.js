import {useCallback} from 'react';
import ImportanceSelector from 'common/Importance/ImportanceSelector';
import SharedPointNotice from 'common/Notice/SharedPointNotice';
import {getOppositeKind, LinkKind} from 'domain/records';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';
import {ROUTE_PARENT_PICKER, ROUTE_TASK_EDITOR} from 'navigation/routes';
import useMenu from './useMenu';

/** Returns `openReasonMenu({point, link})`. `link` is null when unattached. */
const useReasonMenu = () => {
  const openMenu = useMenu();
  const write = useWriteRequest();
  const {openScreen} = useScreenNavigation();

  return useCallback(
    ({point, link}) => {
      const {id: pointId, questionId, text, sourceCaption, notes} = point;
      const saveImportance = importance =>
        write('savePoint', {
          questionId,
          pointId,
          fields: {text, importance, sourceCaption, notes},
        });
      const oppositeKind = link && getOppositeKind(link.kind);

      openMenu({
        title: text,
        renderHeader: closeMenu => (
          <>
            <SharedPointNotice pointId={pointId} />
            <ImportanceSelector
              value={point.importance}
              onChange={importance =>
                closeMenu(() => saveImportance(importance))
              }
            />
          </>
        ),
        items: [
          link && {
            icon: 'plus-minus-variant',
            title: strings.kinds.changeTo[oppositeKind],
            onSelect: () =>
              write('saveLink', {
                questionId,
                childPointId: pointId,
                parentPointId: link.parentPointId,
                kind: oppositeKind,
              }),
          },
          {
            icon: 'subdirectory-arrow-right',
            title: link ? strings.point.moveTo : strings.point.attachTo,
            onSelect: () =>
              openScreen(ROUTE_PARENT_PICKER, {
                questionId,
                pointId,
                linkId: link?.id,
                kind: link?.kind ?? LinkKind.SUPPORT,
              }),
          },
          {
            icon: 'checkbox-marked-circle-plus-outline',
            title: strings.tasks.add,
            onSelect: () =>
              openScreen(ROUTE_TASK_EDITOR, {questionId, pointId}),
          },
          link && {
            icon: 'link-variant-off',
            title: strings.point.unlink,
            onSelect: () => write('deleteLink', {questionId, linkId: link.id}),
          },
        ],
      });
    },
    [openMenu, write, openScreen],
  );
};

export default useReasonMenu;
