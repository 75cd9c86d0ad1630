import {useTranslation} from 'react-i18next';
import {DetailRow, Text} from '~components';
import useAccount from '~hooks/useAccount';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import DeletionScreen from './DeletionScreen';

// The counts that let an owner recognize the books.
const LABEL_KEYS_BY_TYPE = {
  trips: 'navigation.Trips',
  invoices: 'navigation.Invoices',
  customers: 'navigation.Customers',
  vehicles: 'navigation.Vehicles',
};

const DeleteBusinessScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {deleteBusiness} = useAccount();

  return (
    <DeletionScreen
      keyPrefix="settings.deleteBusiness"
      subtitle={books.get('business').name}
      onDelete={deleteBusiness}>
      <Text>{t('settings.deleteBusiness.items')}</Text>
      {Object.entries(LABEL_KEYS_BY_TYPE).map(([type, labelKey]) => (
        <DetailRow
          key={type}
          label={t(labelKey)}
          value={format.number(books.list(type).length)}
        />
      ))}
    </DeletionScreen>
  );
};

export default DeleteBusinessScreen;
