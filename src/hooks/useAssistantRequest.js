// Sends a command to the assistant. The request lives in React Query's mutation cache, so it outlives the screen.
import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import useAssistantTurns from './useAssistantTurns';
import useDraft from './useDraft';
import useReplica from './useReplica';
import useSession from './useSession';
import useToday from './useToday';

export const TEXT_DRAFT_KEY = 'assistant:text';

const mutationKey = ['assistant'];

// Covers the upload on a slow connection and the server's own timeout for the transcription.
const AUDIO_TIMEOUT_MS = 120_000;

function toRequestOptions({text, audio}, {language, today}) {
  if (!audio) {
    return {body: {text, language, today}};
  }
  // No Content-Type is set: the platform adds it with the multipart boundary.
  const body = new FormData();
  body.append('language', language);
  body.append('today', today);
  body.append('audio', audio);
  return {body, timeout: AUDIO_TIMEOUT_MS};
}

/** A command is {text} or {audio, durationMs}. `command` is the one that is pending, or that failed with `error`. */
const useAssistantRequest = () => {
  const {language} = useTranslation().i18n;
  const today = useToday();
  const {request} = useSession();
  const {sendOutbox} = useReplica();
  const {addTurn} = useAssistantTurns();
  const textDraft = useDraft(TEXT_DRAFT_KEY);
  const queryClient = useQueryClient();
  const [latest] = useMutationState({filters: {mutationKey}});

  const {mutate} = useMutation({
    mutationKey,
    networkMode: 'always',
    gcTime: Infinity,
    async mutationFn(command) {
      // The server must know the names and amounts that were entered offline.
      await sendOutbox();
      const {data: turn} = await request({
        method: 'POST',
        path: '/assistant/turns',
        ...toRequestOptions(command, {language, today}),
      });
      addTurn(turn);
      if (textDraft.readDraft()?.value.trim() === command.text) {
        textDraft.removeDraft();
      }
    },
  });

  function clearCommand() {
    const cache = queryClient.getMutationCache();
    cache.findAll({mutationKey}).forEach(mutation => cache.remove(mutation));
  }

  function sendCommand(command) {
    if (queryClient.isMutating({mutationKey}) === 0) {
      clearCommand();
      mutate(command);
    }
  }

  return {
    command: latest?.status === 'success' ? undefined : latest?.variables,
    error: latest?.error,
    isPending: latest?.status === 'pending',
    sendCommand,
    clearCommand,
  };
};

export default useAssistantRequest;
