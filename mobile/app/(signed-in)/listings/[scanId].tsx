export { ListingsScreen as default } from '@/screens/listings-screen';
