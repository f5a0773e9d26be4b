import { NoticeScreen } from '@/screens/NoticeScreen';

export default NoticeScreen;
