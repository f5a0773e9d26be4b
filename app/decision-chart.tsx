import { DecisionChartScreen } from '@/screens/DecisionChartScreen';

export default DecisionChartScreen;
