export { CounterDisplay as default } from '@/components/more/CounterDisplay';
