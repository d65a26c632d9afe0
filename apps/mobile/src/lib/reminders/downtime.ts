// Android discards the alerts that fall due between a shutdown and the first unlock after it.
import AsyncStorage from '@react-native-async-storage/async-storage';

export type UptimeReading = { timestamp: number; uptimeMs: number };

const STORAGE_KEY = 'fernday.uptimeReading';

export function saveUptimeReading(reading: UptimeReading): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(reading));
}

/**
 * Returns the time of the saved reading if the phone has restarted since then, or else null.
 * `uptimeMs` excludes deep sleep, so `timestamp - uptimeMs` is not the boot time.
 */
export async function findDowntimeStart({ uptimeMs }: UptimeReading): Promise<number | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const saved = JSON.parse(json ?? 'null') as UptimeReading | null;
  return saved && uptimeMs < saved.uptimeMs ? saved.timestamp : null;
}
