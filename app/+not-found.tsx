export { NotFound as default } from '@/components/system/NotFound';
