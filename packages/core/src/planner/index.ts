export * from './plan-day';
export * from './suggest-dates';
export * from './time-spans';
