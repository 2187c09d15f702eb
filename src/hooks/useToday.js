import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {formatLocalDate} from 'domain/decision';

const REFRESH_INTERVAL = 60 * 1000;

const getToday = () => formatLocalDate(new Date());

/** Returns the local date as YYYY-MM-DD, and updates it after midnight. */
const useToday = () => {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const refreshToday = () => setToday(getToday());
    const intervalId = setInterval(refreshToday, REFRESH_INTERVAL);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return today;
};

export default useToday;
