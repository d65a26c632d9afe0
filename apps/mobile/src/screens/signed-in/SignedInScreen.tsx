import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Spinner } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { completeSignIn, type RedirectParams } from '@/lib/account/sign-in';
import { goBack } from '@/lib/navigation/go-back';
import { useServices } from '@/lib/services/services';

/** Receives the redirect from the sign-in page, also when the app was closed in the meantime. */
export function SignedInScreen(): ReactNode {
  const services = useServices();
  const { code, state } = useLocalSearchParams<RedirectParams>();

  useEffect(() => {
    let isMounted = true;
    void completeSignIn({ services, params: { code, state } }).then(() => {
      if (isMounted) goBack();
    });
    return () => {
      isMounted = false;
    };
  }, [services, code, state]);

  return (
    <Screen>
      <Spinner />
    </Screen>
  );
}
