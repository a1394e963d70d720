export { ShopTabs as default } from '@/components/layout/ShopTabs';
