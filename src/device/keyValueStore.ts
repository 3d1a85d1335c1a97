import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '@/domain/device/storage';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}
