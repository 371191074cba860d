export { createTestStore as createBackupStore } from './testStore';
