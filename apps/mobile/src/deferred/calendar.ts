export { CalendarScreen } from '@/screens/calendar/CalendarScreen';
