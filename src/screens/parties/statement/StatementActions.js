import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, RECORD_ICONS, Row} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';

/** Returns the secondary and the main action: each opens the form of `type` with `prefill`. */
function getActions(partyType, partyId) {
  const party = {partyType, partyId};
  return {
    customer: [
      {name: 'debit', type: 'debits', prefill: {customerId: partyId}},
      {name: 'collect', type: 'collections', prefill: party},
    ],
    driver: [
      {name: 'advance', type: 'payments', prefill: {...party, kind: 'advance'}},
      {name: 'pay', type: 'payments', prefill: {...party, kind: 'payout'}},
    ],
    supplier: [
      {name: 'expense', type: 'expenses', prefill: party},
      {name: 'pay', type: 'payments', prefill: party},
    ],
  }[partyType];
}

const StatementActions = ({partyType, partyId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [secondary, main] = getActions(partyType, partyId);
  const getButtonProps = ({name, type, prefill}) => ({
    label: t(`parties.actions.${name}`),
    onPress: () => navigation.navigate(FORM_ROUTES[type], {prefill}),
  });

  return (
    <BottomBar>
      <Row gap="md">
        <Button
          kind="secondary"
          icon={Plus}
          flex={1}
          {...getButtonProps(secondary)}
        />
        <Button
          icon={RECORD_ICONS[main.type]}
          flex={3}
          {...getButtonProps(main)}
        />
      </Row>
    </BottomBar>
  );
};

export default StatementActions;
