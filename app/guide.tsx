export { Guide as default } from '@/components/more/Guide';
