export { CounterCode as default } from '@/components/till/CounterCode';
