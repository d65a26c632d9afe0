import { APP_SCHEME, AUTHORIZE_PATH, OAUTH_CLIENT_ID, REDIRECT_PATH } from '@fernday/core/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';

import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showToast } from '@/lib/feedback/toast';
import { runWithSystemScreen } from '@/lib/platform/system-screen';
import { useServices } from '@/lib/services/services';

import { completeSignIn, pendingSignIn } from './sign-in';

type SignInAction = { isReady: boolean; isPending: boolean; startSignIn: () => void };

const PROMPT_FAILED_MESSAGE =
  'The sign-in page could not be opened. In a browser, allow pop-ups and try again.';

/** The request is prepared in advance, because a browser opens a popup only straight from a click. */
export function useSignIn(): SignInAction {
  const services = useServices();
  const database = useDatabase();
  const { data: discovery = null } = useQuery({
    queryKey: ['backend'],
    queryFn: services.getBackend ?? skipToken,
    select: ({ serverUrl }) => ({ authorizationEndpoint: serverUrl + AUTHORIZE_PATH }),
  });
  const redirectUri = makeRedirectUri({
    native: `${APP_SCHEME}://${REDIRECT_PATH}`,
    path: REDIRECT_PATH,
  });
  const [request, , promptAsync] = useAuthRequest(
    { clientId: OAUTH_CLIENT_ID, redirectUri },
    discovery,
  );
  const completion = useMutation({ mutationFn: completeSignIn });

  async function promptForSignIn(): Promise<void> {
    if (!request?.codeVerifier) return;
    const pending = { state: request.state, codeVerifier: request.codeVerifier, redirectUri };
    const [, result] = await Promise.all([
      database.write((transaction) => pendingSignIn.write(transaction, pending)),
      runWithSystemScreen(promptAsync),
    ]);
    if ('params' in result) completion.mutate({ services, params: result.params });
    if (result.type === 'locked') showToast({ message: 'The sign-in page is already open.' });
  }

  return {
    isReady: request !== null,
    isPending: completion.isPending,
    startSignIn() {
      promptForSignIn().catch(() => showToast({ message: PROMPT_FAILED_MESSAGE, isError: true }));
    },
  };
}
