export { ScanDesk as default } from '@/components/till/ScanDesk';
