import type { analyzeQuickAdd } from '@fernday/core/quick-add';
import { create } from 'zustand';

import { loadParsers } from '@/deferred/load-parsers';
import { memoizeAsync } from '@/lib/services/memoize-async';

export type Analyzer = typeof analyzeQuickAdd;

/** Until the parser has loaded, the whole line is the title. */
export const useAnalyzer = create<{ analyzeLine: Analyzer; isLoaded: boolean }>(() => ({
  analyzeLine: (text) => ({ result: { title: text.trim() }, spans: [] }),
  isLoaded: false,
}));

const loadParsersOnce = memoizeAsync(loadParsers);

/** Never rejects: a browser that is offline before it has the parser still saves lines as typed. */
export async function loadAnalyzer(): Promise<void> {
  const parsers = await loadParsersOnce().catch(() => null);
  if (parsers) useAnalyzer.setState({ analyzeLine: parsers.analyzeQuickAdd, isLoaded: true });
}
