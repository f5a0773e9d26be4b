import { ExamStartScreen } from '@/screens/ExamStartScreen';

export default ExamStartScreen;
