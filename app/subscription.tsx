export { Paywall as default } from '@/components/subscription/Paywall';
