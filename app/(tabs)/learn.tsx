import { LearnScreen } from '@/screens/LearnScreen';

export default LearnScreen;
