export { Activity as default } from '@/components/till/Activity';
