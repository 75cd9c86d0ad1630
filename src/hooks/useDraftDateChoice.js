import {useTranslation} from 'react-i18next';
import useFeedback from './useFeedback';
import useFormat from './useFormat';
import useToday from './useToday';

/** Returns `chooseDate(draftDate)`, which resolves with today or `draftDate`, or undefined when dismissed. */
const useDraftDateChoice = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {showDialog} = useFeedback();

  return draftDate =>
    showDialog({
      title: t('common.draftDateTitle'),
      message: t('common.draftDateMessage', {date: format.day(draftDate)}),
      actions: [
        {label: format.dayHeading(today), value: today},
        {
          label: format.dayHeading(draftDate),
          value: draftDate,
          kind: 'outline',
        },
      ],
    });
};

export default useDraftDateChoice;
