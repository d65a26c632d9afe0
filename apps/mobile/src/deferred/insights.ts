export { InsightsScreen } from '@/screens/insights/InsightsScreen';
