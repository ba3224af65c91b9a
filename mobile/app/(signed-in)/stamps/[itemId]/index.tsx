export { StampDetailScreen as default } from '@/screens/stamp-detail-screen';
