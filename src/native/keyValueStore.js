import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} KeyValueStore
 * @property {(keys: string[]) => Promise<Object<string, ?string>>} getMany
 * @property {(entries: Object<string, string>) => Promise<void>} setMany Atomic.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<void>} clear
 */

/** @returns {KeyValueStore} */
export const createKeyValueStore = () => createAsyncStorage('lanyard');
