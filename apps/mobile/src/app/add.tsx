export { QuickAddRedirect as default } from '@/screens/shell/QuickAddRedirect';
