import { type ReactNode, useEffect, useId, useState } from 'react';
import { create } from 'zustand';

import { useIsAppLocked } from '@/lib/app-lock/lock-state';
import { useDialogQueue } from '@/lib/feedback/dialog';
import { hideToast, useToast } from '@/lib/feedback/toast';

import { Dialog } from './Dialog';
import { ToastView } from './ToastView';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 10_000;

const useHostStack = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Draws the current toast and dialog. A native modal covers the root view, and iOS presents a second
 * modal only from inside the first. So each sheet has a host, and only the topmost host draws.
 */
export function FeedbackHost({ toastPlacement }: { toastPlacement: 'top' | 'bottom' }): ReactNode {
  const hostId = useId();
  const isTopmost = useHostStack(({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useToast((state) => state.toast);
  // A toast from before a sheet opened stays behind it, where it cannot cover the sheet's header.
  const [earlierToast] = useState(toastPlacement === 'top' ? toast : null);
  const dialogRequest = useDialogQueue((state) => state.requests[0]);
  // A modal that opens after the lock screen would be presented above it.
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    useHostStack.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStack.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  // The timer also runs in a covered host, so opening or closing a sheet does not restart it.
  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.actions || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(hideToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!isTopmost) return null;
  return (
    <>
      {toast && toast !== earlierToast && <ToastView toast={toast} placement={toastPlacement} />}
      {dialogRequest && !isAppLocked && <Dialog request={dialogRequest} />}
    </>
  );
}
