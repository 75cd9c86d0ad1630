import Ban from 'lucide-react-native/icons/ban';
import BookMinus from 'lucide-react-native/icons/book-minus';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '~components';

const ACTIONS = [
  {name: 'repeat', icon: Repeat, isAvailable: () => true},
  {name: 'createReturn', icon: Undo2, isAvailable: () => true},
  {
    name: 'putOnAccount',
    icon: BookPlus,
    hintKey: 'trips.putOnAccountHint',
    isAvailable: trip => trip.status === 'completed' && !trip.onAccount,
  },
  {
    name: 'takeOffAccount',
    icon: BookMinus,
    isAvailable: trip => trip.status === 'completed' && trip.onAccount,
  },
  {
    name: 'reopen',
    icon: RotateCcw,
    isAvailable: trip => trip.status === 'completed',
  },
  {
    name: 'cancel',
    icon: Ban,
    tone: 'warning',
    isAvailable: trip =>
      trip.status === 'planned' || trip.status === 'completed',
  },
  {
    name: 'delete',
    icon: Trash,
    tone: 'negative',
    isAvailable: trip => trip.status !== 'invoiced',
  },
];

const TripActionList = ({trip, actions}) => {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {ACTIONS.filter(action => action.isAvailable(trip)).map(
        ({name, icon, tone, hintKey}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`trips.actions.${name}`)}
            subtitle={hintKey && t(hintKey)}
            onPress={actions[name]}
          />
        ),
      )}
    </RowGroup>
  );
};

export default TripActionList;
