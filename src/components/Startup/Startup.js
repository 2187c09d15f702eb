import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ScrollArea from 'common/List/ScrollArea';
import Screen from 'common/Screen/Screen';
import LoadingView from 'common/StateView/LoadingView';
import ReadErrorView from 'common/StateView/ReadErrorView';
import {ErrorCode} from 'domain/errorCodes';
import strings from 'localization/en';
import {LoadStatus} from 'store/loadStatus';
import {openRequested} from 'store/startup/startupReducer';
import {selectStartup} from 'store/startup/startupSelectors';

/** Opens the data store, and renders `children` once it is open. */
const Startup = ({children}) => {
  const dispatch = useDispatch();
  const {status, errorCode} = useSelector(selectStartup);

  useEffect(() => {
    dispatch(openRequested());
  }, [dispatch]);

  if (status === LoadStatus.LOADED) {
    return children;
  }
  const errorTexts =
    strings.startup[errorCode] ?? strings.startup[ErrorCode.UNEXPECTED];
  return (
    <Screen>
      <ScrollArea>
        {status === LoadStatus.ERROR ? (
          <ReadErrorView
            {...errorTexts}
            onRetry={() => dispatch(openRequested())}
          />
        ) : (
          <LoadingView />
        )}
      </ScrollArea>
    </Screen>
  );
};

export default Startup;
