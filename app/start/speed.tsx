import { SpeedStartScreen } from '@/screens/SpeedStartScreen';

export default SpeedStartScreen;
