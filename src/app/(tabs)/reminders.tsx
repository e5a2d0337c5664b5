export { ReminderListScreen as default } from '@/components/reminders/ReminderListScreen';
