export { analyzeQuickAdd, parseQuickAdd } from './parse-quick-add';
export type {
  QuickAddAnalysis,
  QuickAddField,
  QuickAddOptions,
  QuickAddResult,
  QuickAddSpan,
  TextRange,
} from './types';
