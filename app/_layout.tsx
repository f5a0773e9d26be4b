import { RootNavigator } from '@/screens/RootNavigator';

export default RootNavigator;
