type ParsersModule = typeof import('./parsers');

export function loadParsers(): Promise<ParsersModule> {
  return import('./parsers');
}
