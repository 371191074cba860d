import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../services/idGenerator';

export const deviceIdGenerator: IdGenerator = {
  createId: () => randomUUID(),
};
