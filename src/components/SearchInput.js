import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import InputBox from './forms/InputBox';
import Icon from './Icon';

const SearchInput = props => {
  const {t} = useTranslation();
  return (
    <InputBox
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      {...props}
    />
  );
};

export default SearchInput;
