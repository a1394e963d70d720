export { MessagesTab as default } from '@/components/messages/MessagesTab';
