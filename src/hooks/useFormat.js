import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter} from '~translations/formatter';
import useToday from './useToday';

/** Formats money, numbers, days and errors in the user's language. */
const useFormat = () => {
  const {t, i18n} = useTranslation();
  const today = useToday();
  return useMemo(
    () => createFormatter({t, language: i18n.language, today}),
    [t, i18n.language, today],
  );
};

export default useFormat;
