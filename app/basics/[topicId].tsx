import { BasicsScreen } from '@/screens/BasicsScreen';

export default BasicsScreen;
