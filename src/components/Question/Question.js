import Header from 'common/Header/Header';
import getDecisionMenuItem from 'common/Menu/getDecisionMenuItem';
import useMenu from 'common/Menu/useMenu';
import useQuestionMenuItems from 'common/Menu/useQuestionMenuItems';
import Screen from 'common/Screen/Screen';
import {isTaskOpen} from 'domain/tasks';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {ROUTE_QUESTION_BACKUP, ROUTE_SHARE_OUTLINE} from 'navigation/routes';

/** The header and menu above a question's tabs, which are its `children`. */
const Question = ({argumentMap, children}) => {
  const {question, points, tasks} = argumentMap;
  const {openScreen} = useScreenNavigation();
  const openMenu = useMenu();
  const getMenuItems = useQuestionMenuItems();

  const openQuestionMenu = () => {
    const params = {questionId: question.id};
    const questionItems = getMenuItems(question);
    openMenu({
      title: question.title,
      items: [
        getDecisionMenuItem(argumentMap, openScreen),
        questionItems.rename,
        {
          icon: 'share-variant-outline',
          title: strings.share.title,
          onSelect: () => openScreen(ROUTE_SHARE_OUTLINE, params),
        },
        {
          icon: 'tray-arrow-down',
          title: strings.backup.questionTitle,
          onSelect: () => openScreen(ROUTE_QUESTION_BACKUP, params),
        },
        questionItems.delete,
      ],
    });
  };

  return (
    <Screen>
      <Header
        title={question.title}
        subtitle={strings.question.counts(
          points.length,
          tasks.filter(isTaskOpen).length,
        )}
        menuLabel={strings.question.menu}
        onMenuPress={openQuestionMenu}
      />
      {children}
    </Screen>
  );
};

export default Question;
