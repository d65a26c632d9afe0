import { ImportError } from '../errors';
import { assertTaskCount } from '../limits';
import {
  addDetail,
  createSourceTask,
  type ReadOptions,
  type SourceFile,
  type SourceTask,
} from '../source-task';
import { concatLazily, type Steps } from '../steps';
import { type CsvRecord, readCsvRecords } from './csv';

type Header = {
  record: CsvRecord;
  delimiter: string;
  /** The cell index of each of the format's columns that the header has. */
  indexes: Map<string, number>;
};

export type Row<Column extends string> = {
  line: number;
  cells: string[];
  header: Header;
  /** Returns the trimmed cell, or an empty string when the file has no such column. */
  getCell(column: Column): string;
};

export type TableFormat<Column extends string = string> = {
  /** The accepted names of each column, best first, as `normalizeLabel` returns them. */
  columns: Record<Column, string[]>;
  /** The columns that identify the format. */
  requiredColumns: Column[];
  /** Defaults to true for every row. */
  isTaskRow?(row: Row<Column>): boolean;
  readRows(rows: Row<Column>[], options: ReadOptions): Steps<SourceFile>;
};

const DELIMITERS = [',', ';', '\t', '|'];
const RULE_LINE = /^[-=_`]{3,}$/;
const TOTAL_ROW = /^(?:grand )?totals?:?(?: [-\d.,%]+)+$/i;
const HEADER_SEARCH_LENGTH = 16 * 1024;
const HEADER_SEARCH_RECORD_COUNT = 30;

/** Keeps only letters and digits, in lower case, so that "Due Date" and "DUE_DATE" are equal. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');
}

function indexColumns(format: TableFormat, labels: string[]): Header['indexes'] {
  const indexes: Header['indexes'] = new Map();
  for (const [column, names] of Object.entries(format.columns)) {
    const usedIndexes = [...indexes.values()];
    const index = names
      .map((name) => labels.indexOf(name))
      .find((candidate) => candidate >= 0 && !usedIndexes.includes(candidate));
    if (index !== undefined) indexes.set(column, index);
  }
  return indexes;
}

type HeaderMatch = { format: TableFormat; header: Header };

/** Finds the delimiter and the record that give the most known columns. Earlier `formats` win. */
function findHeader(text: string, formats: TableFormat[]): HeaderMatch | null {
  let best: HeaderMatch | null = null;
  for (const delimiter of DELIMITERS) {
    const records = [...readCsvRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)];
    for (const record of records.slice(0, HEADER_SEARCH_RECORD_COUNT)) {
      const labels = record.cells.map(normalizeLabel);
      const format = formats.find(({ columns, requiredColumns }) =>
        requiredColumns.every((column) => columns[column]?.some((name) => labels.includes(name))),
      );
      if (!format) continue;
      const indexes = indexColumns(format, labels);
      if (indexes.size > (best?.header.indexes.size ?? 0)) {
        best = { format, header: { record, delimiter, indexes } };
      }
    }
  }
  return best;
}

export function createRow(header: Header, line: number, cells: string[]): Row<string> {
  return {
    line,
    cells,
    header,
    getCell(column) {
      const index = header.indexes.get(column);
      return index === undefined ? '' : (cells[index] ?? '').trim();
    },
  };
}

function isRepeatedHeader({ cells }: CsvRecord, header: Header): boolean {
  return cells.length > 1 && cells.every((cell, index) => cell === header.record.cells[index]);
}

function isTotalRow(row: Row<string> | undefined): boolean {
  const values = row?.cells.map((cell) => cell.trim()).filter(Boolean) ?? [];
  return values.length > 1 && TOTAL_ROW.test(values.join(' '));
}

/** Reads delimited text in the first of `formats` whose header it has. */
export function* readTable(
  text: string,
  formats: TableFormat[],
  options: ReadOptions,
): Steps<SourceFile> {
  const match = findHeader(text, formats);
  if (!match) {
    throw new ImportError(
      'unknownFormat',
      'No title column was found. Choose an export from a task app, or a CSV file with a column headed “Title”.',
    );
  }

  const { format, header } = match;
  const hasOneColumn = header.record.cells.length === 1;
  const rows: Row<string>[] = [];
  let taskCount = 0;
  for (const record of readCsvRecords(text, header.delimiter)) {
    if (record.line <= header.record.line || isRepeatedHeader(record, header)) continue;
    if (record.cells.length === 1 && RULE_LINE.test(record.cells.join(''))) continue;
    if (record.hasQuoteError) {
      throw new ImportError(
        'damaged',
        `Line ${record.line} has a quotation mark (") that is not closed properly. Correct that line, or export the file again.`,
      );
    }
    const cells = hasOneColumn ? [record.cells.join(header.delimiter)] : record.cells;
    const row = createRow(header, record.line, cells);
    rows.push(row);
    if (format.isTaskRow?.(row) ?? true) assertTaskCount(++taskCount);
    yield;
  }

  const totalRow = isTotalRow(rows.at(-1)) ? rows.pop() : undefined;
  const file = yield* format.readRows(rows, options);
  if (!totalRow) return file;
  const total = createSourceTask({ line: totalRow.line, title: 'Total', skipReason: 'totalRow' });
  return { ...file, tasks: concatLazily([file.tasks, [total]]) };
}

/** Returns the heading of `column` as the file spells it. */
export function getHeading<Column extends string>(row: Row<Column>, column: Column): string {
  return row.header.record.cells[row.header.indexes.get(column) ?? -1]?.trim() ?? '';
}

/** Parses a cell. A value for which `parse` returns nothing is kept in the notes of `task`. */
export function readCell<Column extends string, Value>(
  task: SourceTask,
  row: Row<Column>,
  column: Column,
  parse: (text: string) => Value | null | undefined,
): Value | null {
  const text = row.getCell(column);
  if (isBlankValue(text)) return null;
  const value = parse(text) ?? null;
  if (value === null) addDetail(task, getHeading(row, column), text, 'unreadableValue');
  return value;
}

/** Matches an empty cell, and the markers that people and databases write for one. */
export function isBlankValue(text: string): boolean {
  return /^(?:|-|–|—|#?n\/?a|none|null)$/i.test(text);
}

/** Keeps the cells past the end of the header in the notes of `task`. */
export function addExtraCells(task: SourceTask, row: Pick<Row<string>, 'cells' | 'header'>): void {
  const extraCells = row.cells.slice(row.header.record.cells.length).map((cell) => cell.trim());
  addDetail(task, 'More', extraCells.filter(Boolean).join(', '), 'extraCells');
}
