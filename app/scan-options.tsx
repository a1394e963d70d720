export { ScanOptions as default } from '@/components/till/ScanOptions';
