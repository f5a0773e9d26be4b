import { DailyStartScreen } from '@/screens/DailyStartScreen';

export default DailyStartScreen;
