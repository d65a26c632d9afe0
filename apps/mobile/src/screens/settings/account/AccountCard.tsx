import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/lib/account/useSignIn';
import { useServices } from '@/lib/services/services';
import { useAccount, useSessionState } from '@/lib/sync/useSyncClient';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

const AVATAR_SIZE = 56;

export function AccountCard(): ReactNode {
  const styles = useStyles();
  const { getBackend } = useServices();
  const account = useAccount();
  const isLoaded = useSessionState((state) => state.isLoaded);
  if (!getBackend || !isLoaded) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={[styles.avatar, account && styles.signedInAvatar]}>
          {account ? (
            <Text variant="title" color="onAccent" maxScale={1}>
              {account.email.charAt(0).toUpperCase()}
            </Text>
          ) : (
            <Icon name="person-outline" size={26} />
          )}
        </View>
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading">
            {account ? 'Signed in' : 'Not signed in'}
          </Text>
          <Text variant="detail" color="quiet">
            {account
              ? account.email
              : 'Sign in to back up your tasks and sync them between devices.'}
          </Text>
        </View>
      </View>
      {!account && <SignInButton />}
    </Card>
  );
}

function SignInButton(): ReactNode {
  const { isReady, isPending, startSignIn } = useSignIn();
  return <Button label="Sign in" disabled={!isReady} isBusy={isPending} onPress={startSignIn} />;
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  card: { padding: spacing.lg, gap: spacing.lg, borderRadius: radius.xl },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  signedInAvatar: { backgroundColor: colors.accent },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale, gap: spacing.xs },
}));
