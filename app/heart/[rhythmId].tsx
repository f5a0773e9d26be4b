import { HeartScreen } from '@/screens/HeartScreen';

export default HeartScreen;
