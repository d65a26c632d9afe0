import dayjs from 'dayjs';
import { sync as icalParser } from 'node-ical';

/** Reads a calendar with node-ical, which shares no code with the ical.js that wrote it. */
export function readEvents(calendar: string) {
  return Object.values(icalParser.parseICS(calendar)).flatMap((event) => {
    if (event.type !== 'VEVENT') return [];
    // node-ical reads floating times in the zone of the process, in which dayjs formats them.
    const format = event.datetype === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm';
    return {
      uid: event.uid,
      title: event.summary,
      start: dayjs(event.start).format(format),
      end: dayjs(event.end).format(format),
    };
  });
}
