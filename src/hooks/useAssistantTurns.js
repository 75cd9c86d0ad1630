// The assistant's conversation. It is stored as a draft, so an unconfirmed proposal survives a restart.
import {v4 as createUuid} from 'uuid';
import useDraftValue from './useDraftValue';
import useSession from './useSession';
import useToday from './useToday';

const NO_TURNS = [];
const RECENT_TURN_COUNT = 20;

/** The type of record that each action proposes. */
export const PROPOSED_TYPES = {addTrip: 'trips', collect: 'collections'};

const isOpenProposal = turn =>
  turn.action in PROPOSED_TYPES && turn.state === 'proposed';

// An answer from an earlier day would show outdated figures.
const listCurrentTurns = (turns, today) =>
  turns.filter(
    (turn, index) =>
      isOpenProposal(turn) ||
      (turn.day === today && index >= turns.length - RECENT_TURN_COUNT),
  );

const useAssistantTurns = () => {
  const today = useToday();
  const {request} = useSession();
  const [storedTurns, updateTurns] = useDraftValue('assistant:turns', NO_TURNS);

  // Confirm and the Edit form both create `recordId`, so a proposal is saved at most once.
  const addTurn = turn =>
    updateTurns(turns => [
      ...listCurrentTurns(turns, today),
      {...turn, day: today, recordId: createUuid()},
    ]);

  const setTurnState = (id, state) =>
    updateTurns(turns =>
      turns.map(turn => (turn.id === id ? {...turn, state} : turn)),
    );

  function discardTurn(id) {
    setTurnState(id, 'discarded');
    // Discarding works offline too: a turn that stays proposed on the server changes nothing in the books.
    request({
      method: 'POST',
      path: `/assistant/turns/${id}/discard`,
      body: {},
    }).catch(() => {});
  }

  return {
    turns: listCurrentTurns(storedTurns, today),
    addTurn,
    discardTurn,
    markTurnConfirmed: id => setTurnState(id, 'confirmed'),
  };
};

export default useAssistantTurns;
