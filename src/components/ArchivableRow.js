// Swiping a row left archives its record; its form has a visible button for the same.
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import useChanges from '~hooks/useChanges';
import {sizes, useTheme} from '~theme';
import Icon from './Icon';
import IconButton from './IconButton';
import ListRow from './ListRow';
import Text from './Text';

const ACTION_WIDTH = 112;

/** Takes the props of a ListRow. */
const ArchivableRow = ({type, record, onPress, ...rowProps}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {archiveRecord, restoreRecord} = useChanges();
  const swipeableRef = useRef(null);
  // The release that ends a swipe also reaches the row as a press.
  const isSwipingRef = useRef(false);

  if (record.archived) {
    const restoreButton = (
      <IconButton
        kind="secondary"
        icon={ArchiveRestore}
        label={t('common.restore')}
        onPress={() => restoreRecord(type, record.id)}
      />
    );
    return (
      <ListRow
        {...rowProps}
        icon={undefined}
        trailing={restoreButton}
        onPress={onPress}
      />
    );
  }

  const renderAction = () => (
    <View
      aria-hidden
      style={[styles.action, {backgroundColor: colors.warningSurface}]}>
      <Icon icon={Archive} color="warning" size={sizes.icon} />
      <Text variant="label" color="warning">
        {t('common.archive')}
      </Text>
    </View>
  );

  const endSwipe = () => {
    isSwipingRef.current = false;
  };

  const archiveAfterSwipe = async () => {
    await archiveRecord(type, record.id);
    // The list reuses this component for another record.
    swipeableRef.current?.reset();
    endSwipe();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderAction}
      childrenContainerStyle={{backgroundColor: colors.card}}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={endSwipe}
      onSwipeableOpen={archiveAfterSwipe}>
      <ListRow
        {...rowProps}
        // A swipe that the system cancels reports no close, which would leave the row ignoring taps.
        onTouchStart={endSwipe}
        onPress={() => !isSwipingRef.current && onPress()}
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center'},
});

export default ArchivableRow;
