// Ids for new records, made on the device so that they can be created offline.
export { randomUUID as newId } from 'expo-crypto';
