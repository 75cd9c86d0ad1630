import {getCheques} from '@yolkasa/books/figures/cheques';
import {CHEQUE_STATUSES} from '@yolkasa/books/records/collections';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyView,
  HeaderFigure,
  List,
  METHOD_ICONS,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '~components';
import useBooks from '~hooks/useBooks';
import ChequeCard from './ChequeCard';

const ChequeListScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const [status, setStatus] = useState('held');
  const customerId = route.params?.customerId;
  const {cheques, total} = useMemo(
    () => getCheques(books, {status, customerId}),
    [books, status, customerId],
  );
  const openForm = () =>
    navigation.navigate('CollectionForm', {
      prefill: {method: 'cheque', ...(customerId && {partyId: customerId})},
    });

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Cheques')}
        subtitle={books.get('customers', customerId)?.title}
        addLabel={t('cheques.new')}
        onAdd={openForm}>
        <HeaderFigure
          label={t(`cheques.totals.${status}`)}
          amount={total}
          testID="cheques-total"
        />
      </ScreenHeader>
      <List
        data={cheques}
        keyExtractor={cheque => cheque.id}
        renderItem={({item}) => <ChequeCard books={books} cheque={item} />}
        header={
          <SegmentedControl
            label={t('fields.chequeStatus')}
            options={CHEQUE_STATUSES.map(value => ({
              value,
              label: t(`cheques.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyView
            icon={METHOD_ICONS.cheque}
            title={t(`cheques.emptyTitles.${status}`)}
            message={t('cheques.emptyMessage')}
            actionLabel={status === 'held' ? t('cheques.add') : undefined}
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
};

export default ChequeListScreen;
