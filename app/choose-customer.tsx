export { ChooseCustomer as default } from '@/components/customers/CustomerList';
