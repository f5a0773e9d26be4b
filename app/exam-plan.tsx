import { ExamPlanScreen } from '@/screens/ExamPlanScreen';

export default ExamPlanScreen;
