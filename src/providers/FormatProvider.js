// One formatter for the whole app, since nearly every row and field uses it.
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useToday from '~hooks/useToday';
import {createFormatter} from '~translations/formatter';
import {FormatContext} from './contexts';

const FormatProvider = ({children}) => {
  const {t, i18n} = useTranslation();
  const today = useToday();
  const format = useMemo(
    () => createFormatter({t, language: i18n.language, today}),
    [t, i18n.language, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};

export default FormatProvider;
