export { Home as default } from '@/components/system/Routes';
