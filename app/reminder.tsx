export { ReminderSettings as default } from '@/components/messages/ReminderSettings';
