import { RhythmScreen } from '@/screens/RhythmScreen';

export default RhythmScreen;
