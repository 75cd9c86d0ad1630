// The owner's rows in Settings. Staff see none of them.
import {useNavigation} from '@react-navigation/native';
import {getNextInvoiceNumber} from '@yolkasa/books/records/invoices';
import Building from 'lucide-react-native/icons/building';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {ListRow, RECORD_ICONS, RowGroup} from '~components';
import useSession from '~hooks/useSession';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';

const BusinessSection = ({business}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useSession();
  const today = useToday();

  return (
    <RowGroup>
      {hasPermission('editBusiness') && (
        <ListRow
          hasChevron
          icon={Building}
          title={t('settings.businessDetails')}
          subtitle={joinDetails(business.taxOffice, business.taxNo)}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      )}
      {hasPermission('editBusiness') && (
        <ListRow
          hasChevron
          icon={RECORD_ICONS.invoices}
          title={t('settings.invoiceSettings')}
          subtitle={t('settings.nextInvoice', {
            number: getNextInvoiceNumber(business, today),
          })}
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
      )}
      {hasPermission('viewChangeLog') && (
        <ListRow
          hasChevron
          icon={History}
          title={t('history.recentChanges')}
          subtitle={t('history.recentChangesHint')}
          onPress={() => navigation.navigate('RecentChanges')}
        />
      )}
    </RowGroup>
  );
};

export default BusinessSection;
