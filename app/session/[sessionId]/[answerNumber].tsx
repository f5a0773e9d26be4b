import { AnswerScreen } from '@/screens/AnswerScreen';

export default AnswerScreen;
