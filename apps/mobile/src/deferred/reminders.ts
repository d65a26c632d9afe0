export { ReminderCheckScreen } from '@/screens/reminder-check/ReminderCheckScreen';
