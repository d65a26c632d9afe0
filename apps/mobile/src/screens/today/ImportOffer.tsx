import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { dismissImportOffer, shouldOfferImport } from '@/lib/import/offer';

export function ImportOffer(): ReactNode {
  const { runCommand } = useCommandRunner();
  const { data: isOffered } = useLiveQuery({
    queryKey: ['importOffer'],
    tables: ['task', 'deviceState'],
    query: shouldOfferImport,
  });
  if (!isOffered) return null;
  return (
    <Banner
      tone="accent"
      icon="enter-outline"
      title="Coming from another app?"
      message="Bring your lists over from Todoist, TickTick, Google Tasks and others."
      action={{ label: 'Import tasks', onPress: () => router.push('/import') }}
      onDismiss={() => void runCommand(dismissImportOffer)}
    />
  );
}
