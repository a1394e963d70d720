export { StaffDevices as default } from '@/components/more/StaffDevices';
