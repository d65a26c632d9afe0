import { chunk } from 'es-toolkit/array';
import ICAL from 'ical.js';

import { DEFAULT_DURATION_MIN } from '../constants';
import { addDays, MINUTE_MS } from '../dates';
import { type EventOptions, listEvents } from './events';
import type { CalendarEvent, CalendarSource } from './source';

/** A property in jCal (RFC 7265), which ical.js escapes, folds and serializes. */
type Property = [name: string, parameters: object, type: string, value: string];

export const CALENDAR_MIME_TYPE = 'text/calendar';

const LINE_END = '\r\n';
const EVENTS_PER_PART = 250;
const REFRESH_INTERVAL = 'PT1H';

/** RFC 5545 forbids control characters in text, and some readers end a line at a separator. */
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;

// A line holds 75 octets, and ical.js does not count the space that starts a continuation line.
ICAL.foldLength = 74;

function formatFloatingTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 19);
}

function createTimeProperties({ dueDate, dueTime, durationMin }: CalendarEvent): Property[] {
  if (dueTime === null) {
    return [
      ['dtstart', {}, 'date', dueDate],
      ['dtend', {}, 'date', addDays(dueDate, 1)],
      // An all-day task must not mark the whole day as busy.
      ['transp', {}, 'text', 'TRANSPARENT'],
    ];
  }
  const start = Date.parse(`${dueDate}T${dueTime}:00Z`);
  const end = start + (durationMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS;
  return [
    ['dtstart', {}, 'date-time', formatFloatingTime(start)],
    ['dtend', {}, 'date-time', formatFloatingTime(end)],
  ];
}

function formatEvent(event: CalendarEvent, stamp: string): string {
  const properties: Property[] = [
    ['uid', {}, 'text', event.id],
    ['dtstamp', {}, 'date-time', stamp],
    ['summary', {}, 'text', event.title.replace(CONTROL_CHARACTERS, ' ')],
    ...createTimeProperties(event),
  ];
  return ICAL.stringify(['vevent', properties, []]);
}

function formatHeader(timeZone: string): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Fernday//Calendar//EN',
    'METHOD:PUBLISH',
    'X-WR-CALNAME:Fernday',
    // For calendar apps that have no floating times, and would otherwise read them as UTC.
    `X-WR-TIMEZONE:${timeZone}`,
    `REFRESH-INTERVAL;VALUE=DURATION:${REFRESH_INTERVAL}`,
    `X-PUBLISHED-TTL:${REFRESH_INTERVAL}`,
  ];
  return lines.join(LINE_END) + LINE_END;
}

/**
 * Returns the consecutive parts of an iCalendar file. Each occurrence is its own event, so that no
 * date depends on how a calendar app expands a recurrence rule at the end of a month.
 */
export async function writeCalendar(
  source: CalendarSource,
  options: EventOptions & { now: number; timeZone: string },
): Promise<string[]> {
  const stamp = `${formatFloatingTime(options.now)}Z`;
  const parts = [formatHeader(options.timeZone)];
  for (const events of chunk(await listEvents(source, options), EVENTS_PER_PART)) {
    await options.pause();
    parts.push(events.map((event) => formatEvent(event, stamp)).join(''));
  }
  return [...parts, `END:VCALENDAR${LINE_END}`];
}
