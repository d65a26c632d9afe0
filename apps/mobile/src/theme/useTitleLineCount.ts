import { useTheme } from './ThemeProvider';

const BASE_LINE_COUNT = 2;

/** The line limit of a task's title in a list. Larger text gets more lines to show as many words. */
export function useTitleLineCount(): number {
  return Math.round(BASE_LINE_COUNT * Math.max(useTheme().fontScale, 1));
}
