export { ReminderCheckScreen as default } from '@/screens/reminder-check/ReminderCheckScreen';
