import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  CATEGORY_ICONS,
  Column,
  Icon,
  IconBadge,
  IconButton,
  NumberField,
  Row,
  Text,
  Touchable,
} from '~components';
import {sizes, spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import {getPayerLabel} from '../costLabels';
import CostLineSheet from './CostLineSheet';
import FuelLinkOptions from './FuelLinkOptions';

// From ₺100,000 the amount needs the badge's room on a narrow phone.
const LONG_AMOUNT = 10_000_000;

const CostLine = ({
  line,
  path,
  trip,
  autoFocus,
  isSaved,
  fuelEntries,
  setValues,
  onRemove,
}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kind = t(`costKinds.${line.kind}`);
  const hasLongAmount = line.amount >= LONG_AMOUNT;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Row align="flex-start">
        <Touchable
          aria-label={t('trips.costDetails', {kind})}
          style={[styles.summary, hasLongAmount && styles.narrowSummary]}
          onPress={openSheet}>
          {!hasLongAmount && <IconBadge icon={CATEGORY_ICONS[line.kind]} />}
          <Column fill>
            <Text variant="medium">
              {t(`trips.costKindsShort.${line.kind}`)}
            </Text>
            <Row gap="xs">
              <Text variant="caption" color="muted" numberOfLines={1}>
                {joinDetails(getPayerLabel(line, t), line.note)}
              </Text>
              <Icon icon={ChevronDown} size={14} />
            </Row>
          </Column>
        </Touchable>
        <NumberField
          fill
          name={`${path}.amount`}
          variant="strong"
          align="right"
          placeholder="₺"
          accessibleLabel={t('trips.costAmount', {kind})}
          autoFocus={autoFocus}
        />
        <IconButton
          icon={X}
          kind="plain"
          label={t('trips.removeCost', {kind})}
          style={styles.remove}
          onPress={onRemove}
        />
      </Row>
      {line.kind === 'fuel' && (
        <FuelLinkOptions
          line={line}
          path={path}
          vehicleId={trip.vehicleId}
          isSaved={isSaved}
          fuelEntries={fuelEntries}
          setValues={setValues}
        />
      )}
      {isSheetOpen && (
        <CostLineSheet
          line={line}
          tripDate={trip.date}
          onChange={changes => setValues({[path]: {...line, ...changes}})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  narrowSummary: {flex: 0.45},
  remove: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});

export default CostLine;
