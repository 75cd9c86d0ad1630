import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {PROPOSED_TYPES} from '~hooks/useAssistantTurns';
import useFormat from '~hooks/useFormat';

const describeTurn = (t, {action, payload}) =>
  action in PROPOSED_TYPES
    ? t('assistant.proposalReady')
    : (payload.answer ?? t('assistant.unknownAction'));

/** Reads each new reply or failure to a screen reader, whose focus stays on the composer. */
const useReplyAnnouncement = (latestTurn, error) => {
  const {t} = useTranslation();
  const format = useFormat();
  const announcedIdRef = useRef(latestTurn?.id);

  useEffect(() => {
    if (latestTurn && latestTurn.id !== announcedIdRef.current) {
      announcedIdRef.current = latestTurn.id;
      AccessibilityInfo.announceForAccessibility(describeTurn(t, latestTurn));
    }
  }, [latestTurn, t]);

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(format.error(error));
    }
  }, [error, format]);
};

export default useReplyAnnouncement;
