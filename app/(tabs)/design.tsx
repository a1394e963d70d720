export { DesignTab as default } from '@/components/design/DesignTab';
