import {PROPOSED_TYPES} from '~hooks/useAssistantTurns';
import {UserBubble} from './Bubbles';
import CollectionProposal from './proposals/CollectionProposal';
import ClosedProposal from './proposals/ClosedProposal';
import TripProposal from './proposals/TripProposal';
import ReportReply from './ReportReply';
import UnknownReply from './UnknownReply';

const REPLIES = {
  addTrip: TripProposal,
  collect: CollectionProposal,
  report: ReportReply,
};

const Turn = ({turn}) => {
  const isClosedProposal =
    turn.action in PROPOSED_TYPES && turn.state !== 'proposed';
  const Reply = isClosedProposal
    ? ClosedProposal
    : (REPLIES[turn.action] ?? UnknownReply);
  return (
    <>
      <UserBubble text={turn.transcript} />
      <Reply turn={turn} />
    </>
  );
};

export default Turn;
