import { type ReactNode, useEffect, useId } from 'react';
import { create } from 'zustand';

import { useIsAppLocked } from '@/lib/app-lock/lock-state';
import { useDialogQueue } from '@/lib/feedback/dialog';
import { useToast } from '@/lib/feedback/toast';

import { Dialog } from './Dialog';
import { ToastView } from './ToastView';

const useHostStack = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Draws the current toast and dialog. A native modal covers the root view, and iOS presents a second
 * modal only from inside the first. So each sheet has a host, and only the topmost host draws.
 */
export function FeedbackHost({ toastPlacement }: { toastPlacement: 'top' | 'bottom' }): ReactNode {
  const hostId = useId();
  const isTopmost = useHostStack(({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useToast((state) => state.toast);
  const dialogRequest = useDialogQueue((state) => state.requests[0]);
  // A modal that opens after the lock screen would be presented above it.
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    useHostStack.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStack.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isTopmost) return null;
  return (
    <>
      {toast && <ToastView toast={toast} placement={toastPlacement} />}
      {dialogRequest && !isAppLocked && <Dialog request={dialogRequest} />}
    </>
  );
}
