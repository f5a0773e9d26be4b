import { AbgStartScreen } from '@/screens/AbgStartScreen';

export default AbgStartScreen;
