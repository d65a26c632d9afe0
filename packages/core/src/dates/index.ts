export * from './calendar-date';
export * from './time-of-day';
export * from './wall-clock';
