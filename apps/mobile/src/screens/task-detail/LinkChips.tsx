import { truncateText } from '@fernday/core/text';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { showToast } from '@/lib/feedback/toast';

import { findWebAddresses } from './web-addresses';

const MAX_LINK_COUNT = 5;
const MAX_LABEL_LENGTH = 32;

function formatAddress(address: string): string {
  const label = address.replace(/^https?:\/\/(?:www\.)?/i, '');
  return label.length > MAX_LABEL_LENGTH ? `${truncateText(label, MAX_LABEL_LENGTH)}…` : label;
}

// In a browser React Native's `Linking` opens a new tab, whereas expo-linking replaces the app.
function openAddress(address: string): void {
  Linking.openURL(address).catch(() =>
    showToast({ message: 'That link could not be opened.', isError: true }),
  );
}

/** Opens the web addresses in `text`, which cannot be tapped inside a text field. */
export function LinkChips({ text }: { text: string }): ReactNode {
  const addresses = findWebAddresses(text).slice(0, MAX_LINK_COUNT);
  if (addresses.length === 0) return null;

  return (
    <ChipGroup>
      {addresses.map((address) => (
        <Chip
          key={address}
          icon="open-outline"
          label={formatAddress(address)}
          maxLineCount={1}
          accessibleName={`Open ${formatAddress(address)}`}
          onPress={() => openAddress(address)}
        />
      ))}
    </ChipGroup>
  );
}
