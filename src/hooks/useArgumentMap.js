import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {questionRequested} from 'store/question/questionReducer';
import {
  selectArgumentMap,
  selectQuestionStatus,
} from 'store/question/questionSelectors';

/** Makes `questionId` the open question whenever the screen gains focus. */
const useArgumentMap = questionId => {
  const dispatch = useDispatch();
  const status = useSelector(state => selectQuestionStatus(state, questionId));
  const argumentMap = useSelector(state =>
    selectArgumentMap(state, questionId),
  );

  const loadQuestion = useCallback(() => {
    dispatch(questionRequested(questionId));
  }, [dispatch, questionId]);
  useFocusEffect(loadQuestion);

  return {status, argumentMap, loadQuestion};
};

export default useArgumentMap;
