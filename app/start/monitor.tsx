import { MonitorStartScreen } from '@/screens/MonitorStartScreen';

export default MonitorStartScreen;
