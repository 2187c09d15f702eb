import {useCallback} from 'react';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import TitleSheet from 'common/TitleSheet/TitleSheet';
import useOverlay from 'hooks/useOverlay';
import useScreenNavigation from 'hooks/useScreenNavigation';
import useWriteRequest from 'hooks/useWriteRequest';
import strings from 'localization/en';

/** Returns a function that builds the `{rename, delete}` items of a question. */
const useQuestionMenuItems = () => {
  const openOverlay = useOverlay();
  const write = useWriteRequest();
  const {removeScreens} = useScreenNavigation();

  return useCallback(
    question => {
      const deleteQuestion = async () => {
        const isConfirmed = await openOverlay(ConfirmDialog, {
          title: strings.question.deleteTitle,
          message: strings.question.deleteMessage(question.title),
        });
        if (
          isConfirmed &&
          (await write('deleteQuestion', {questionId: question.id}))
        ) {
          removeScreens({questionId: question.id});
        }
      };
      return {
        rename: {
          icon: 'pencil-outline',
          title: strings.question.rename,
          onSelect: () => openOverlay(TitleSheet, {question}),
        },
        delete: {
          icon: 'trash-can-outline',
          title: strings.common.delete,
          isDestructive: true,
          onSelect: deleteQuestion,
        },
      };
    },
    [openOverlay, write, removeScreens],
  );
};

export default useQuestionMenuItems;
