// Ids for new records. expo-crypto's call is missing from pages served over plain HTTP.
import { v4 } from 'uuid';

export const newId = (): string => v4();
