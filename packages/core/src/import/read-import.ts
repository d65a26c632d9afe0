import {
  type ArchiveEntry,
  createEncodingError,
  decodeUtf8,
  isZip,
  unpackZip,
  type Unzip,
} from './bytes';
import { ImportError } from './errors';
import { buildTaskTrees, type TaskTree } from './fitting/hierarchy';
import { fitTask } from './fitting/task';
import { toSingleLine } from './fitting/text';
import { assertImportSize, assertTaskCount } from './limits';
import { readSource } from './read-source';
import { REASONS } from './reasons';
import type { SourceTask } from './source-task';
import { runSteps, runStepsInBatches, type Steps } from './steps';
import type { ImportedTask, ImportNotice, ImportOptions, ImportResult } from './types';

/** State that spans all the files of one import. */
type Totals = { taskCount: number; sourceKeyCounts: Map<string, number> };

// UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
const UTF_16_START = /^[^\0]?\0[^\0]\0/;

function createTotals(): Totals {
  return { taskCount: 0, sourceKeyCounts: new Map() };
}

function isEmptyTree({ root, descendants }: TaskTree): boolean {
  const partCount = descendants.length + root.checklist.length + root.details.length;
  return partCount === 0 && !root.title.trim() && !root.notes.trim();
}

function listNotices(task: SourceTask, fileName: string): ImportNotice[] {
  const reasons = task.skipReason ? [task.skipReason] : [...new Set(task.adjustments)];
  return reasons.map((reason) => ({
    outcome: task.skipReason ? 'skipped' : 'adjusted',
    reason: REASONS[reason],
    fileName,
    line: task.line,
    title: toSingleLine(task.title),
  }));
}

/** Identical tasks in one import are all kept, so each gets its ordinal in its key. */
function makeSourceKeyUnique(task: ImportedTask, { sourceKeyCounts }: Totals): void {
  const ordinal = sourceKeyCounts.get(task.sourceKey) ?? 0;
  sourceKeyCounts.set(task.sourceKey, ordinal + 1);
  task.sourceKey += ordinal;
}

function* readText(text: string, options: ImportOptions, totals: Totals): Steps<ImportResult> {
  if (UTF_16_START.test(text)) throw createEncodingError();
  const timeZone = options.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const source = yield* readSource(text, { ...options, timeZone });

  const sourceTasks: SourceTask[] = [];
  for (const task of source.tasks) {
    assertTaskCount(++totals.taskCount);
    sourceTasks.push(task);
    yield;
  }

  const tasks: ImportedTask[] = [];
  for (const tree of yield* buildTaskTrees(sourceTasks.filter((task) => !task.skipReason))) {
    if (isEmptyTree(tree)) {
      tree.root.skipReason = 'empty';
      continue;
    }
    const task = fitTask(tree, options.today);
    makeSourceKeyUnique(task, totals);
    tasks.push(task);
    yield;
  }

  const notices = sourceTasks
    .filter((task) => task.skipReason || task.adjustments.length > 0)
    .flatMap((task) => listNotices(task, options.fileName));
  return { format: source.format, tasks, notices, ambiguousDate: source.ambiguousDate ?? null };
}

/** Returns null for an entry that is not a task file. */
function* readArchiveEntry(
  { path, bytes }: ArchiveEntry,
  options: ImportOptions,
  totals: Totals,
): Steps<ImportResult | null> {
  try {
    return yield* readText(decodeUtf8(bytes), { ...options, fileName: path }, totals);
  } catch (error) {
    if (!(error instanceof ImportError) || error.code === 'tooManyTasks') throw error;
    if (error.code === 'unknownFormat') return null;
    throw new ImportError(error.code, `${path}: ${error.message}`);
  }
}

function* readArchive(entries: ArchiveEntry[], options: ImportOptions): Steps<ImportResult> {
  const totals = createTotals();
  const results: ImportResult[] = [];
  const fileNotices: ImportNotice[] = [];
  for (const entry of entries) {
    const result = yield* readArchiveEntry(entry, options, totals);
    if (result) {
      results.push(result);
    } else {
      const reason = REASONS.notTaskFile;
      fileNotices.push({ outcome: 'skipped', reason, fileName: entry.path, line: null, title: '' });
    }
  }

  if (!results[0]) {
    throw new ImportError('unknownFormat', 'This ZIP file holds no export from a task app.');
  }
  return {
    format: results[0].format,
    tasks: results.flatMap((result) => result.tasks),
    notices: [...fileNotices, ...results.flatMap((result) => result.notices)],
    ambiguousDate: results.find((result) => result.ambiguousDate)?.ambiguousDate ?? null,
  };
}

/** Reads the text of an export in any supported format. Throws `ImportError`. */
export function readImport(text: string, options: ImportOptions): ImportResult {
  assertImportSize(text.length);
  // A lenient decoder leaves U+FFFD where the bytes were not UTF-8.
  if (text.includes('\uFFFD')) throw createEncodingError();
  return runSteps(readText(text, options, createTotals()));
}

type FileReadContext = {
  /** Passed in because the app also uses fflate, and a module of two chunks loads at start-up. */
  unzip: Unzip;
  /** Awaited between small batches of work, so the caller can keep its thread responsive. */
  pause: () => Promise<void>;
};

/** Reads a UTF-8 export, or a ZIP of them. Rejects with `ImportError`. */
export async function readImportFile(
  bytes: Uint8Array,
  options: ImportOptions,
  { unzip, pause }: FileReadContext,
): Promise<ImportResult> {
  assertImportSize(bytes.length);
  const steps = isZip(bytes)
    ? readArchive(unpackZip(bytes, unzip), options)
    : readText(decodeUtf8(bytes), options, createTotals());
  return runStepsInBatches(steps, pause);
}
