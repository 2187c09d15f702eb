import {useSelector} from 'react-redux';
import strings from 'localization/en';
import {selectParentCount} from 'store/question/questionSelectors';
import Notice from './Notice';

/** Renders only when `pointId` has more than one parent. */
const SharedPointNotice = ({pointId}) => {
  const parentCount = useSelector(state => selectParentCount(state, pointId));
  return parentCount > 1 ? (
    <Notice
      icon="link-variant"
      message={strings.point.sharedNotice(parentCount)}
    />
  ) : null;
};

export default SharedPointNotice;
