import {LANGUAGES} from '@yolkasa/books/format';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '~components';
import useAccount from '~hooks/useAccount';

const LanguageControl = () => {
  const {t, i18n} = useTranslation();
  const {changeLanguage} = useAccount();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={LANGUAGES.map(value => ({
        value,
        label: t(`languages.${value}`),
      }))}
      value={i18n.language}
      onChange={changeLanguage}
    />
  );
};

export default LanguageControl;
