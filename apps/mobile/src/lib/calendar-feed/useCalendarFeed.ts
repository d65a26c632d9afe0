import type { FeedStatus } from '@fernday/core/calendar-feed';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { showToast } from '@/lib/feedback/toast';
import { useSyncClient } from '@/lib/sync/useSyncClient';

/** `url` is known only to the hook that created the link, until it unmounts. */
type FeedState = FeedStatus & { url?: string };

type CalendarFeed = {
  query: UseQueryResult<FeedState>;
  isCreating: boolean;
  isRevoking: boolean;
  createLink(): void;
  revokeLink(): void;
};

const QUERY_KEY = ['calendarFeed'];

export function useCalendarFeed(): CalendarFeed {
  const { clock } = useDatabase();
  const { callBackend } = useSyncClient().session;
  const queryClient = useQueryClient();

  const query = useQuery<FeedState>({
    queryKey: QUERY_KEY,
    queryFn: () => callBackend((backend, credentials) => backend.getFeedStatus(credentials)),
    gcTime: 0,
  });
  const creation = useMutation({
    mutationFn: (timeZone: string) =>
      callBackend((backend, credentials) => backend.createFeedLink(credentials, { timeZone })),
    onError: showErrorToast,
  });
  const revocation = useMutation({
    mutationFn: () => callBackend((backend, credentials) => backend.revokeFeedLink(credentials)),
    onSuccess: () => showToast({ message: 'Link revoked' }),
    onError: showErrorToast,
  });

  function setFeedState(state: FeedState): void {
    queryClient.setQueryData(QUERY_KEY, state);
  }

  // Callbacks passed to `mutate` do not run after unmounting, so no link is left in the query cache.
  return {
    query,
    isCreating: creation.isPending,
    isRevoking: revocation.isPending,
    createLink: () => creation.mutate(clock.getTimeZone(), { onSuccess: setFeedState }),
    revokeLink: () =>
      revocation.mutate(undefined, { onSuccess: () => setFeedState({ createdAt: null }) }),
  };
}
