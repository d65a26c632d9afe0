export { ImportScreen } from '@/screens/import/ImportScreen';
