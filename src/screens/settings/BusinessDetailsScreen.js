import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import OfflineNotice from '~components/access/OfflineNotice';
import useBusinessForm from '~hooks/useBusinessForm';
import {BusinessIdentityFields} from './BusinessFields';
import IbanField from './IbanField';

const BusinessDetailsScreen = () => {
  const {t} = useTranslation();
  const form = useBusinessForm({draftKey: 'business:details'});

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.businessDetails')}
        subtitle={t('settings.businessDetailsHint')}
      />
      <Form form={form}>
        <OfflineNotice />
        <Card>
          <BusinessIdentityFields />
        </Card>
        <Card>
          <TextField multiline name="address" label={t('fields.address')} />
          <TextField name="phone" label={t('fields.phone')} inputMode="tel" />
          <IbanField name="iban" />
        </Card>
      </Form>
      <SubmitBar form={form} label={t('settings.save')} />
    </Screen>
  );
};

export default BusinessDetailsScreen;
