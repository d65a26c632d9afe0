export * from './calendar-date';
export * from './date-order';
export * from './durations';
export * from './time-of-day';
export * from './wall-clock';
