export { CurrencyScreen as default } from '@/screens/currency-screen';
