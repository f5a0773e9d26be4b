import { AbgMethodScreen } from '@/screens/AbgMethodScreen';

export default AbgMethodScreen;
