import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import getDecisionMenuItem from 'common/Menu/getDecisionMenuItem';
import useMenu from 'common/Menu/useMenu';
import {LinkKind} from 'domain/records';
import useOverlay from 'hooks/useOverlay';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';
import {ROUTE_LINK_PICKER, ROUTE_TASK_EDITOR} from 'navigation/routes';

const usePointMenu = (argumentMap, point) => {
  const openMenu = useMenu();
  const openOverlay = useOverlay();
  const write = useWriteRequest();
  const {openScreen, removeScreens} = useScreenNavigation();
  const {question, links, tasks} = argumentMap;
  const params = {questionId: question.id, pointId: point.id};

  const deletePoint = async () => {
    const linkCount = links.filter(
      link => link.childPointId === point.id || link.parentPointId === point.id,
    ).length;
    const taskCount = tasks.filter(task => task.pointId === point.id).length;
    const isConfirmed = await openOverlay(ConfirmDialog, {
      title: strings.point.deleteTitle,
      message: strings.point.deleteMessage(linkCount, taskCount),
    });
    if (isConfirmed && (await write('deletePoint', params))) {
      removeScreens(params);
    }
  };

  return () =>
    openMenu({
      title: point.text,
      items: [
        {
          icon: 'link-variant',
          title: strings.point.linkExistingPoint,
          onSelect: () =>
            openScreen(ROUTE_LINK_PICKER, {...params, kind: LinkKind.SUPPORT}),
        },
        {
          icon: 'checkbox-marked-circle-plus-outline',
          title: strings.tasks.add,
          onSelect: () => openScreen(ROUTE_TASK_EDITOR, params),
        },
        point.id === question.rootPointId
          ? getDecisionMenuItem(argumentMap, openScreen)
          : {
              icon: 'trash-can-outline',
              title: strings.point.delete,
              isDestructive: true,
              onSelect: deletePoint,
            },
      ],
    });
};

export default usePointMenu;
