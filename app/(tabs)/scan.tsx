export { ScanTab as default } from '@/components/till/ScanTab';
