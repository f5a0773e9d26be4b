import { ProgressScreen } from '@/screens/ProgressScreen';

export default ProgressScreen;
