import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useChanges from '~hooks/useChanges';
import useFeedback from '~hooks/useFeedback';

const useTripActions = (books, trip) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showDialog} = useFeedback();
  const {saveChange, updateRecord, deleteRecord} = useChanges();
  const {id} = trip;
  const changeStatus = action =>
    saveChange({type: 'trips', id, action}, t(`trips.statusChanged.${action}`));

  return {
    complete: () => changeStatus('complete'),
    reopen: () => changeStatus('reopen'),
    async cancel() {
      const isConfirmed = await showDialog({
        title: t('trips.cancelTitle'),
        message: t('trips.cancelMessage'),
        dismissLabel: t('trips.keepTrip'),
        actions: [
          {label: t('trips.actions.cancel'), value: true, kind: 'danger'},
        ],
      });
      return isConfirmed && changeStatus('cancel');
    },
    delete: () =>
      deleteRecord('trips', id, {
        title: t('trips.deleteTitle'),
        message: t('trips.deleteMessage'),
      }),
    putOnAccount: () =>
      updateRecord('trips', id, {onAccount: true}, t('trips.putOnAccountDone')),
    takeOffAccount: () =>
      updateRecord(
        'trips',
        id,
        {onAccount: false},
        t('trips.takeOffAccountDone'),
      ),
    edit: () => navigation.navigate('TripForm', {id}),
    invoice: () =>
      navigation.navigate('InvoiceForm', {customerId: trip.customerId}),
  };
};

export default useTripActions;
