// The current day in Istanbul, which changes at midnight while the app stays open.
import {toDay} from '@yolkasa/books/days';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {TodayContext} from './contexts';

const REFRESH_INTERVAL_MS = 15_000;

const TodayProvider = ({children}) => {
  const [today, setToday] = useState(() => toDay(Date.now()));

  useEffect(() => {
    const refreshToday = () => setToday(toDay(Date.now()));
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
};

export default TodayProvider;
