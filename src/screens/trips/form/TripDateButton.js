import Calendar from 'lucide-react-native/icons/calendar';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable, useDatePicker} from '~components';
import useFormat from '~hooks/useFormat';
import {radii, sizes, spacing, useTheme} from '~theme';

const TripDateButton = ({date, allowsFuture, disabled, setValues}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const text = useFormat().relativeDay(date);
  const label = t('fields.date');
  const {datePicker, openDatePicker} = useDatePicker({
    label,
    value: date,
    allowsFuture,
    onChange: day => setValues({date: day}),
  });

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        style={[styles.button, {borderColor: colors.headerBorder}]}
        onPress={openDatePicker}>
        <Icon icon={Calendar} color="onHeader" />
        <Text variant="medium" color="onHeader">
          {text}
        </Text>
      </Touchable>
      {datePicker}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});

export default memo(TripDateButton);
