import { type ComponentType, createElement, type ReactNode, use } from 'react';

export type DeferredModule = typeof import('./index');

let loadedModule: DeferredModule | undefined;
let pendingModule: Promise<DeferredModule> | undefined;

/**
 * Loads everything that the first paint of Today does not need.
 *
 * It is a single chunk because Metro moves any module that two chunks share into the start-up
 * bundle. Add exports to this directory instead of adding another `import()`.
 */
export function loadDeferredModule(): Promise<DeferredModule> {
  pendingModule ??= import('./index').then((module) => (loadedModule = module));
  return pendingModule;
}

/** Lets the next `loadDeferredModule` call try again after a failed download. */
export function resetDeferredModule(): void {
  pendingModule = undefined;
}

/** Returns a component that suspends until the deferred chunk has loaded, and never afterwards. */
export function createDeferredComponent<Props extends object>(
  selectComponent: (module: DeferredModule) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredComponent(props: Props): ReactNode {
    return createElement(selectComponent(loadedModule ?? use(loadDeferredModule())), props);
  };
}
