export { DevMenuScreen as default } from '@/dev/dev-menu-screen';
