import { SettingsTabScreen } from '@/screens/SettingsTabScreen';

export default SettingsTabScreen;
