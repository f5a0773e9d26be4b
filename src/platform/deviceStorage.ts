import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

export const deviceStorage: KeyValueStorage = AsyncStorage;
