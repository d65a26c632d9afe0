import { chunk } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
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

function formatProperties(properties: Property[]): string {
  return properties
    .map((property) => ICAL.stringify.property(property, ICAL.design.icalendar, false) + LINE_END)
    .join('');
}

function createEventFormatter(now: number): (event: CalendarEvent) => string {
  const stampLine = formatProperties([['dtstamp', {}, 'date-time', `${formatFloatingTime(now)}Z`]]);
  // Many events have the same times, and formatting those is most of the work.
  const formatTimeLines = memoize(
    (event: CalendarEvent) => formatProperties(createTimeProperties(event)),
    { getCacheKey: ({ dueDate, dueTime, durationMin }) => `${dueDate} ${dueTime} ${durationMin}` },
  );

  return function formatEvent(event) {
    const uidLine = formatProperties([['uid', {}, 'text', event.id]]);
    const summaryLines = formatProperties([
      ['summary', {}, 'text', event.title.replace(CONTROL_CHARACTERS, ' ')],
    ]);
    const lines = uidLine + stampLine + summaryLines + formatTimeLines(event);
    return `BEGIN:VEVENT${LINE_END}${lines}END:VEVENT${LINE_END}`;
  };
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
  const formatEvent = createEventFormatter(options.now);
  const parts = [formatHeader(options.timeZone)];
  for (const events of chunk(await listEvents(source, options), EVENTS_PER_PART)) {
    await options.pause();
    parts.push(events.map(formatEvent).join(''));
  }
  return [...parts, `END:VCALENDAR${LINE_END}`];
}
