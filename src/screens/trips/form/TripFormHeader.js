import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '~components';
import TripDateButton from './TripDateButton';

const TripFormHeader = ({record, date, isLocked, setValues}) => {
  const {t} = useTranslation();
  return (
    <ScreenHeader
      title={t(record ? 'trips.edit' : 'trips.new')}
      actions={
        <TripDateButton
          date={date}
          allowsFuture={record?.status !== 'completed'}
          disabled={isLocked}
          setValues={setValues}
        />
      }
    />
  );
};

export default memo(TripFormHeader);
