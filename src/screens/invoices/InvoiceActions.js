import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, RECORD_ICONS, Row} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';

const InvoiceActions = ({invoice, outstanding}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id} = invoice;
  const isVoid = invoice.status === 'void';

  const openCollectionForm = () =>
    navigation.navigate(FORM_ROUTES.collections, {
      prefill: {
        partyType: 'customer',
        partyId: invoice.customerId,
        amount: outstanding,
        note: invoice.number,
      },
    });

  return (
    <BottomBar>
      <Row gap="md">
        {outstanding > 0 && (
          <Button
            flex={1}
            kind="secondary"
            icon={RECORD_ICONS.collections}
            label={t('parties.actions.collect')}
            onPress={openCollectionForm}
          />
        )}
        <Button
          flex={1}
          kind={isVoid ? 'secondary' : 'primary'}
          icon={Share2}
          label={t('common.share')}
          onPress={() => navigation.navigate('InvoiceDocument', {id})}
        />
        {isVoid && (
          <Button
            flex={1}
            icon={Copy}
            label={t('invoices.copy')}
            onPress={() => navigation.navigate('InvoiceForm', {copyOfId: id})}
          />
        )}
      </Row>
    </BottomBar>
  );
};

export default InvoiceActions;
