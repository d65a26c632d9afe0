import ICAL from 'ical.js';

import { ImportError } from '../errors';
import { assertTaskCount } from '../limits';
import type { Steps } from '../steps';
import { toText } from '../values/json';
import { countLineBreaks } from '../values/lines';

// jCal (RFC 7265), which ical.js parses to. Names are in lower case.
type Property = [
  name: string,
  parameters: Record<string, unknown>,
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], children: Component[]];

/** `component` is null for a block that ical.js rejects. */
export type TodoBlock = { line: number; calendarName: string; component: Component | null };

const LANDMARK_LINE = /^(?:(BEGIN:VTODO)|(END:VTODO)|X-WR-CALNAME[^:\n]*:(.*?))[ \t]*$/gim;

export function getProperties([, properties]: Component, name: string): Property[] {
  return properties.filter(([propertyName]) => propertyName === name);
}

export function getProperty([, properties]: Component, name: string): Property | undefined {
  return properties.find(([propertyName]) => propertyName === name);
}

export function getParameter(property: Property | undefined, name: string): string {
  return toText(property?.[1][name]);
}

export function listValues([, , type, ...values]: Property): string[] {
  // ical.js appends an empty time to a date that lacks VALUE=DATE.
  return values.map((value) =>
    type === 'date-time' ? toText(value).replace(/T::$/, '') : toText(value),
  );
}

export function getValue(component: Component, name: string): string {
  const property = getProperty(component, name);
  return (property && listValues(property)[0]) ?? '';
}

/** Returns the rule as it is written: see `parseTodo`. */
export function getRruleText(component: Component): string {
  return getValue(component, 'x-rrule');
}

function parseTodo(text: string): Component | null {
  try {
    // ical.js leaves an X- property as text. It would reject the whole task for a malformed RRULE.
    return ICAL.parse(text.replace(/^RRULE(?=[:;])/gim, 'X-RRULE')) as Component;
  } catch {
    return null;
  }
}

function createUnclosedTodoError(line: number): ImportError {
  return new ImportError(
    'damaged',
    `The task that starts on line ${line} has no end, so the file is incomplete. Export it again.`,
  );
}

/** Parses each VTODO separately, which gives line numbers and confines damage to one task. */
export function* readTodoBlocks(text: string): Steps<TodoBlock[]> {
  assertTaskCount(text.match(/^BEGIN:VTODO/gim)?.length ?? 0);
  const blocks: TodoBlock[] = [];
  let calendarName = '';
  let start = { index: 0, line: 1 };
  let isInTodo = false;
  for (const { 0: landmark, 1: begin, 2: end, 3: name, index } of text.matchAll(LANDMARK_LINE)) {
    if (begin) {
      if (isInTodo) throw createUnclosedTodoError(start.line);
      start = { index, line: start.line + countLineBreaks(text.slice(start.index, index)) };
      isInTodo = true;
    } else if (end && isInTodo) {
      const component = parseTodo(text.slice(start.index, index + landmark.length));
      blocks.push({ line: start.line, calendarName, component });
      isInTodo = false;
      yield;
    } else if (name !== undefined) {
      calendarName = toText(ICAL.parse.property(`SUMMARY:${name}`)[3]);
    }
  }
  if (isInTodo) throw createUnclosedTodoError(start.line);
  return blocks;
}
