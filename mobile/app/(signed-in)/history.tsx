export { ValueHistoryScreen as default } from '@/screens/value-history-screen';
