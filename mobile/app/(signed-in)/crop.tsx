export { CropScreen as default } from '@/screens/crop-screen';
