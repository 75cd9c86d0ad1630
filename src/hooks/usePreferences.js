import {useDispatch, useSelector} from 'react-redux';
import {preferencesChanged} from '~redux/preferencesSlice';

const SYSTEM_LANGUAGE = /^tr\b/.test(
  Intl.DateTimeFormat().resolvedOptions().locale,
)
  ? 'tr'
  : 'en';

const usePreferences = () => {
  const dispatch = useDispatch();
  const {language, theme} = useSelector(state => state.preferences);
  return {
    language: language ?? SYSTEM_LANGUAGE,
    theme,
    setPreferences: preferences => dispatch(preferencesChanged(preferences)),
  };
};

export default usePreferences;
