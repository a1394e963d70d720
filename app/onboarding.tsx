export { Onboarding as default } from '@/components/account/Onboarding';
