import AsyncStorage from '@react-native-async-storage/async-storage';
import { onReset, phone } from './phone';

const database = new host.Sqlite(':memory:');
const tables = () => database.prepare("select name from sqlite_schema where type = 'table'").pluck().all();

/** expo-sqlite's own key-value store runs its SQL on this. */
export const sqlite = {
  openDatabaseAsync: async () => ({
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, ...values) => database.prepare(sql).run(...values),
    getFirstAsync: async (sql, ...values) => database.prepare(sql).get(...values) ?? null,
    getAllAsync: async (sql, ...values) => database.prepare(sql).all(...values),
    withTransactionAsync: (work) => work(),
  }),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: async (key) => phone.keychain.get(key)?.value ?? null,
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    phone.keychain.set(key, { value, ...options });
  },
};

export const allInSqlite = () =>
  JSON.stringify(tables().flatMap((table) => database.prepare(`select * from ${table}`).all()));

export const allInAsyncStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

onReset(async () => {
  for (const table of tables()) database.exec(`delete from ${table}`);
  await AsyncStorage.clear();
});
