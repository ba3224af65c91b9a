export { CollectionScreen as default } from '@/screens/collection-screen';
