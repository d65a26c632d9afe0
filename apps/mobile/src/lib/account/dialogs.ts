import type { Account } from '@fernday/core/contract';

import { showDialog } from '@/lib/feedback/dialog';
import { formatCount } from '@/lib/format/quantities';

import type { UnsentCounts } from './local-data';
import type { LocalDataChoice } from './session';

/** Returns text such as "2 changes and 1 file", or null when everything has been sent. */
function describeUnsentData({ changeCount, fileCount }: UnsentCounts): string | null {
  const parts = [
    ...(changeCount > 0 ? [formatCount(changeCount, 'change')] : []),
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
  ];
  return parts.length > 0 ? parts.join(' and ') : null;
}

type Question = { title: string; message: string; keepLabel: string; eraseLabel: string };

/** Erasing data that exists nowhere else needs a second confirmation. */
async function askKeepOrErase(
  { title, message, keepLabel, eraseLabel }: Question,
  unsentCounts: UnsentCounts,
): Promise<LocalDataChoice | null> {
  const unsentData = describeUnsentData(unsentCounts);
  const choice = await showDialog({
    title,
    message: unsentData ? `${message}\n\nNot synced yet: ${unsentData}.` : message,
    choices: [
      { value: 'keep', label: keepLabel },
      { value: 'erase', label: eraseLabel, variant: 'danger' },
    ],
  });
  if (choice !== 'erase' || !unsentData) return choice;

  return showDialog({
    title: `Lose ${unsentData}?`,
    message: 'What has not been synced exists only on this device. Erasing it cannot be undone.',
    choices: [{ value: 'erase', label: 'Erase anyway', variant: 'danger' }],
  });
}

export function askSignOutChoice(unsentCounts: UnsentCounts): Promise<LocalDataChoice | null> {
  const question = {
    title: 'Sign out?',
    message:
      'You can keep your tasks on this device or erase them from it. Your account keeps what has been synced.',
    keepLabel: 'Sign out and keep',
    eraseLabel: 'Sign out and erase',
  };
  return askKeepOrErase(question, unsentCounts);
}

export function askKeptDataChoice(
  previousAccount: Account,
  account: Account,
  unsentCounts: UnsentCounts,
): Promise<LocalDataChoice | null> {
  const owner =
    previousAccount.email === account.email
      ? 'an earlier account, and this may be their only copy'
      : previousAccount.email;
  const question = {
    title: 'Tasks from another account',
    message: `The tasks on this device belong to ${owner}. Copy them into ${account.email}, or erase them from this device?`,
    keepLabel: 'Copy into this account',
    eraseLabel: 'Erase from this device',
  };
  return askKeepOrErase(question, unsentCounts);
}

export async function askDeleteAccountChoice(account: Account): Promise<LocalDataChoice | null> {
  const confirmation = await showDialog({
    title: 'Delete your account?',
    message: `This removes the tasks, files and backups of ${account.email} from the server and signs out every device. It cannot be undone.`,
    choices: [{ value: 'continue', label: 'Continue', variant: 'danger' }],
  });
  if (confirmation === null) return null;

  return showDialog({
    title: 'Keep the tasks on this device?',
    message:
      'You can go on using Fernday here without an account. Files that were never downloaded to this device will be gone.',
    choices: [
      { value: 'keep', label: 'Delete account, keep tasks', variant: 'secondary' },
      { value: 'erase', label: 'Delete account and tasks', variant: 'danger' },
    ],
  });
}
