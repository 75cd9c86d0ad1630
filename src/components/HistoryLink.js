import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import Button from './Button';

/** Opens the list of who made a record and who changed it. */
const HistoryLink = ({type, id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="plain"
      icon={History}
      label={t('common.history')}
      onPress={() => navigation.navigate('RecordHistory', {type, id})}
    />
  );
};

export default HistoryLink;
