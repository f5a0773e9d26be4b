import { TabNavigator } from '@/components/shell/TabNavigator';

export default TabNavigator;
