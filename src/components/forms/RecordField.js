// Picks a vehicle, driver, customer or supplier, and can add one without leaving the form.
import {useNavigation} from '@react-navigation/native';
import {
  getRecordName,
  listActiveRecords,
} from '@yolkasa/books/figures/directory';
import Ban from 'lucide-react-native/icons/ban';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import useBooks from '~hooks/useBooks';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {RECORD_ICONS} from '../recordIcons';
import {connectField} from './formContext';
import {SelectInput} from './SelectField';

const NAME_FIELDS = {
  vehicles: 'plate',
  drivers: 'name',
  customers: 'title',
  suppliers: 'title',
};

/** `getDetail(record)` adds a line under each name. `isOptional` offers "None". */
const RecordInput = ({
  type,
  value,
  isOptional,
  getDetail,
  onChange,
  ...props
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const books = useBooks();
  const [newId, setNewId] = useState(null);

  useEffect(() => {
    if (books.get(type, newId)) {
      setNewId(null);
      onChange(newId);
    }
  }, [books, type, newId, onChange]);

  const listOptions = () => [
    ...(isOptional && value
      ? [{value: null, label: t('common.none'), icon: Ban}]
      : []),
    ...listActiveRecords(books, type).map(record => ({
      value: record.id,
      label: getRecordName(record),
      detail: getDetail?.(record),
      icon: RECORD_ICONS[type],
    })),
  ];

  const openNewRecordForm = query => {
    const id = createUuid();
    setNewId(id);
    navigation.navigate(FORM_ROUTES[type], {
      newId: id,
      prefill: query ? {[NAME_FIELDS[type]]: query} : undefined,
    });
  };

  return (
    <SelectInput
      value={value}
      text={getRecordName(books.get(type, value))}
      placeholder={isOptional ? t('common.none') : undefined}
      options={listOptions}
      onChange={onChange}
      onAdd={openNewRecordForm}
      {...props}
    />
  );
};

export const RecordField = connectField(RecordInput);
