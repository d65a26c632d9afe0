import { parse as parseUuid, v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

// Part of the sync protocol: changing it makes devices derive different ids for one record.
const NAMESPACE = '6f1c2f0e-8a4b-4d57-9c39-52e1b7d0a6c4';

/** Returns a UUIDv7. Records created together then share index pages, on the device and server. */
export function createTimeOrderedId(timestamp: number, randomUuid: string): string {
  return createUuidV7({ msecs: timestamp, random: parseUuid(randomUuid) });
}

/** Returns the same UUID on every device, so records generated twice merge into one. */
export function deriveId(parentId: string, name: string): string {
  return createUuidV5(`${parentId}/${name}`, NAMESPACE);
}

export function deriveSeriesId(firstTaskId: string): string {
  return deriveId(firstTaskId, 'series');
}

export function deriveRepeatRuleId(seriesId: string): string {
  return deriveId(seriesId, 'rule');
}

export function deriveOccurrenceId(seriesId: string, occurrenceIndex: number): string {
  return deriveId(seriesId, String(occurrenceIndex));
}
