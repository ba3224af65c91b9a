export { RecentScansScreen as default } from '@/screens/recent-scans-screen';
