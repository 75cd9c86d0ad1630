import {useQueryClient} from '@tanstack/react-query';
import usePreferences from './usePreferences';
import useServerList from './useServerList';
import useSession from './useSession';

const LIST_PATHS = ['/members', '/invites'];

// Joining is not a change to the books, so no long poll reports it.
const LIST_OPTIONS = {pageSize: 500, refetchInterval: 15_000};

// The server waits for its SMTP server before it answers.
const INVITE_TIMEOUT_MS = 45_000;

/** As useServerList, for two lists that load together: `items` holds the members. */
export function useMembers() {
  const members = useServerList('/members', LIST_OPTIONS);
  const invites = useServerList('/invites', LIST_OPTIONS);
  return {
    items: invites.items && members.items,
    invites: invites.items,
    error: members.error ?? invites.error,
    isOnline: members.isOnline,
    reload: () => Promise.all([members.reload(), invites.reload()]),
  };
}

export function useMemberActions() {
  const queryClient = useQueryClient();
  const {request} = useSession();
  const {language} = usePreferences();

  const reloadLists = () =>
    Promise.all(
      LIST_PATHS.map(path => queryClient.invalidateQueries({queryKey: [path]})),
    );

  async function sendAndReload(options) {
    await request(options);
    await reloadLists();
  }

  return {
    sendInvite: email =>
      sendAndReload({
        method: 'POST',
        path: '/invites',
        body: {email, language},
        timeout: INVITE_TIMEOUT_MS,
      }),
    withdrawInvite: id =>
      sendAndReload({method: 'DELETE', path: `/invites/${id}`}),
    removeMember: uid =>
      sendAndReload({method: 'DELETE', path: `/members/${uid}`}),
  };
}
