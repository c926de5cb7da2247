export { sendReminder } from './send-reminder';
