// Today is drawn before expo-router has loaded, so it navigates through this module.
import type { ImperativeRouter } from 'expo-router';
import { create } from 'zustand';

type RouterAction = (router: ImperativeRouter) => void;

export const useMountedRouter = create<{ router: ImperativeRouter | null }>(() => ({
  router: null,
}));

let pendingAction: RouterAction | undefined;

/** Runs `action` at once, or when the router mounts. Only the latest waiting action runs. */
export function runWithRouter(action: RouterAction): void {
  const { router } = useMountedRouter.getState();
  if (router) action(router);
  else pendingAction = action;
}

export function runPendingRouterAction(router: ImperativeRouter): void {
  pendingAction?.(router);
  pendingAction = undefined;
}
