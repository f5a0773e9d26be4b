import { AbgLessonScreen } from '@/screens/AbgLessonScreen';

export default AbgLessonScreen;
