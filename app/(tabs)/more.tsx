export { MoreTab as default } from '@/components/more/MoreTab';
