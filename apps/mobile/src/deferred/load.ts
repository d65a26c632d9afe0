import { type ComponentType, createElement, type ReactNode } from 'react';

import { memoizeAsync } from '@/lib/services/memoize-async';

type DeferredModule = typeof import('./index');

let loadedModule: DeferredModule | undefined;

/**
 * Loads everything that the first paint of Today does not need, the router included.
 *
 * It is a single chunk because Metro moves any module that two chunks share into the start-up
 * bundle. Add exports to `index.ts` instead of adding another `import()`.
 */
export const loadDeferredModule: () => Promise<DeferredModule> = memoizeAsync(
  async () => (loadedModule = await import('./index')),
);

/**
 * For the parts of Today that live in the deferred chunk. Only the launch screen renders before
 * that chunk has loaded, and there the returned component draws just its children.
 */
export function createDeferredComponent<Props extends object>(
  selectComponent: (module: DeferredModule) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredComponent(props: Props & { children?: ReactNode }): ReactNode {
    return loadedModule ? createElement(selectComponent(loadedModule), props) : props.children;
  };
}
