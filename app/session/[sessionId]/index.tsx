import { SessionScreen } from '@/screens/SessionScreen';

export default SessionScreen;
