import { MissesScreen } from '@/screens/MissesScreen';

export default MissesScreen;
