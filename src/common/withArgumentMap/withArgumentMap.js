import {useSelector} from 'react-redux';
import Header from 'common/Header/Header';
import ScrollArea from 'common/List/ScrollArea';
import Screen from 'common/Screen/Screen';
import LoadingView from 'common/StateView/LoadingView';
import ReadErrorView from 'common/StateView/ReadErrorView';
import StateView from 'common/StateView/StateView';
import useArgumentMap from 'hooks/useArgumentMap';
import useScreenNavigation from 'hooks/useScreenNavigation';
import strings from 'localization/en';
import {LoadStatus} from 'store/loadStatus';
import {
  selectPoint,
  selectPointGraph,
  selectTask,
} from 'store/question/questionSelectors';

const StateScreen = ({children}) => (
  <Screen>
    <Header />
    <ScrollArea>{children}</ScrollArea>
  </Screen>
);

const MissingRecordScreen = ({title}) => {
  const {closeScreen} = useScreenNavigation();
  return (
    <StateScreen>
      <StateView
        icon="file-hidden"
        title={title}
        message={strings.states.missingMessage}
        action={{title: strings.states.goBack, onPress: closeScreen}}
      />
    </StateScreen>
  );
};

/**
 * Loads the records that a route's `questionId`, `pointId` and `taskId` name,
 * and shows the loading, error and missing states in place of `Component`.
 * `Component` receives `argumentMap`, `pointGraph`, `point`, `task` and the
 * route's `params`.
 */
const withArgumentMap = (Component, {isDecisionRequired = false} = {}) => {
  const ArgumentMapScreen = ({route: {params}}) => {
    const {status, argumentMap, loadQuestion} = useArgumentMap(
      params.questionId,
    );
    const pointGraph = useSelector(selectPointGraph);
    const point = useSelector(
      state => params.pointId && selectPoint(state, params.pointId),
    );
    const task = useSelector(
      state => params.taskId && selectTask(state, params.taskId),
    );

    if (status === LoadStatus.LOADING) {
      return (
        <StateScreen>
          <LoadingView />
        </StateScreen>
      );
    }
    if (status === LoadStatus.ERROR) {
      return (
        <StateScreen>
          <ReadErrorView
            title={strings.states.questionFailed}
            onRetry={loadQuestion}
          />
        </StateScreen>
      );
    }
    if (status === LoadStatus.NOT_FOUND) {
      return <MissingRecordScreen title={strings.states.questionMissing} />;
    }
    if (params.pointId && !point) {
      return <MissingRecordScreen title={strings.states.pointMissing} />;
    }
    if (params.taskId && !task) {
      return <MissingRecordScreen title={strings.states.taskMissing} />;
    }
    if (isDecisionRequired && !argumentMap.decision) {
      return <MissingRecordScreen title={strings.states.decisionMissing} />;
    }
    return (
      <Component
        argumentMap={argumentMap}
        pointGraph={pointGraph}
        point={point}
        task={task}
        params={params}
      />
    );
  };
  return ArgumentMapScreen;
};

export default withArgumentMap;
