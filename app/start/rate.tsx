import { RateStartScreen } from '@/screens/RateStartScreen';

export default RateStartScreen;
