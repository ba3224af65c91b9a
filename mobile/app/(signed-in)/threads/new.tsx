export { NewThreadScreen as default } from '@/screens/new-thread-screen';
