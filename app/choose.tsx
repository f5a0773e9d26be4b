import { ChooseRhythmsScreen } from '@/screens/ChooseRhythmsScreen';

export default ChooseRhythmsScreen;
