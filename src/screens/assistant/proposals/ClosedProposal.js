// A saved proposal shows the record as it is now, which the full form may have changed.
import {getRecordName} from '@yolkasa/books/figures/directory';
import {getParty} from '@yolkasa/books/figures/statement';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, RouteLabel, Text} from '~components';
import {PROPOSED_TYPES} from '~hooks/useAssistantTurns';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';
import {AssistantBubble} from '../Bubbles';
import ScreenLink from '../ScreenLink';
import ProposalHeading from './ProposalHeading';

const TripSummary = ({books, record}) => {
  const format = useFormat();
  return (
    <>
      <RouteLabel
        variant="section"
        origin={record.origin}
        destination={record.destination}
      />
      <DetailRow
        label={getRecordName(books.get('customers', record.customerId))}
        value={format.money(record.freightPrice)}
      />
    </>
  );
};

const CollectionSummary = ({books, record}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <DetailRow
      label={joinDetails(
        getRecordName(getParty(books, record.partyType, record.partyId)),
        t(`methodsInline.${record.method}`),
      )}
      value={format.money(record.amount)}
    />
  );
};

const SUMMARIES = {trips: TripSummary, collections: CollectionSummary};

const ClosedProposal = ({turn}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const openRecord = useOpenRecord();
  const type = PROPOSED_TYPES[turn.action];
  const record = books.get(type, turn.recordId);
  const Summary = SUMMARIES[type];

  if (!record) {
    return (
      <AssistantBubble>
        <Text color="muted">
          {t(
            turn.state === 'discarded'
              ? 'assistant.discarded'
              : 'assistant.recordRemoved',
          )}
        </Text>
      </AssistantBubble>
    );
  }
  return (
    <Card gap="sm" testID="saved-proposal">
      <ProposalHeading
        tone="positive"
        label={t('assistant.saved')}
        date={record.date}
      />
      <Summary books={books} record={record} />
      <ScreenLink
        label={t(`assistant.openRecord.${type}`)}
        onPress={() => openRecord(type, record.id)}
      />
    </Card>
  );
};

export default ClosedProposal;
