import {useNavigation} from '@react-navigation/native';
import {getRecordName} from '@yolkasa/books/figures/directory';
import {
  getBalanceSide,
  getPartyBalance,
} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Column, HeaderFigure, IconButton, Row, ScreenHeader} from '~components';
import useBooks from '~hooks/useBooks';
import useFeedback from '~hooks/useFeedback';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {joinDetails} from '~translations/formatter';
import AgeingSummary from './AgeingSummary';

const StatementHeader = ({partyType, party, range}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showDialog} = useFeedback();
  const balance = getPartyBalance(useBooks(), partyType, party.id);
  const name = getRecordName(party);
  const figure = (
    <HeaderFigure
      label={t(`parties.sides.${getBalanceSide(partyType, balance)}`)}
      amount={Math.abs(balance)}
      testID="statement-balance"
    />
  );

  // A tablet cannot place calls, so the number is shown instead.
  const callParty = () =>
    Linking.openURL(`tel:${party.phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showDialog({title: name, message: party.phone}),
    );

  return (
    <ScreenHeader
      title={name}
      subtitle={joinDetails(
        t(`parties.${partyType}.statement`),
        party.archived && t('common.archivedFilter'),
      )}
      actions={
        <>
          {party.phone && (
            <IconButton
              icon={Phone}
              label={t('parties.call')}
              onPress={callParty}
            />
          )}
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() =>
              navigation.navigate('StatementDocument', {
                partyType,
                partyId: party.id,
                range,
              })
            }
          />
        </>
      }>
      <Row align="flex-start">
        <Column fill>
          {partyType === 'customer' && balance > 0 ? (
            <AgeingSummary customerId={party.id}>{figure}</AgeingSummary>
          ) : (
            figure
          )}
        </Column>
        <IconButton
          icon={Pencil}
          label={t(`parties.${partyType}.edit`)}
          onPress={() =>
            navigation.navigate(FORM_ROUTES[PARTY_RECORD_TYPES[partyType]], {
              id: party.id,
            })
          }
        />
      </Row>
    </ScreenHeader>
  );
};

export default StatementHeader;
