import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {memo, useCallback, useState} from 'react';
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

const CostSummary = memo(({kind, caption, hasLongAmount, onPress}) => {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('trips.costDetails', {kind: t(`costKinds.${kind}`)})}
      style={[styles.summary, hasLongAmount && styles.narrowSummary]}
      onPress={onPress}>
      {!hasLongAmount && <IconBadge icon={CATEGORY_ICONS[kind]} />}
      <Column fill>
        <Text variant="medium">{t(`trips.costKindsShort.${kind}`)}</Text>
        <Row gap="xs">
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
          <Icon icon={ChevronDown} size={14} />
        </Row>
      </Column>
    </Touchable>
  );
});

const RemoveButton = memo(({lineId, label, onRemove}) => (
  <IconButton
    icon={X}
    kind="plain"
    label={label}
    style={styles.remove}
    onPress={() => onRemove(lineId)}
  />
));

const CostLine = ({
  line,
  path,
  vehicleId,
  tripDate,
  autoFocus,
  isSaved,
  fuelEntries,
  setValues,
  onRemove,
}) => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kind = t(`costKinds.${line.kind}`);

  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }, []);

  return (
    <>
      <Row align="flex-start">
        <CostSummary
          kind={line.kind}
          caption={joinDetails(getPayerLabel(line, t), line.note)}
          hasLongAmount={line.amount >= LONG_AMOUNT}
          onPress={openSheet}
        />
        <NumberField
          fill
          name={`${path}.amount`}
          variant="strong"
          align="right"
          placeholder="₺"
          accessibleLabel={t('trips.costAmount', {kind})}
          autoFocus={autoFocus}
        />
        <RemoveButton
          lineId={line.id}
          label={t('trips.removeCost', {kind})}
          onRemove={onRemove}
        />
      </Row>
      {line.kind === 'fuel' && (
        <FuelLinkOptions
          line={line}
          path={path}
          vehicleId={vehicleId}
          isSaved={isSaved}
          fuelEntries={fuelEntries}
          setValues={setValues}
        />
      )}
      {isSheetOpen && (
        <CostLineSheet
          line={line}
          tripDate={tripDate}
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

export default memo(CostLine);
