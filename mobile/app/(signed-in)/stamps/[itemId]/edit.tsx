export { EditStampScreen as default } from '@/screens/edit-stamp-screen';
