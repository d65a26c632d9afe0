export { DEFAULT_DURATION_MIN } from '../constants';
export * from './plan-day';
export * from './suggest-dates';
export * from './time-spans';
