// Import this module first: a mock applies only to modules that load after it.
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-linking', () => ({ createURL: () => 'stepbell://', getLinkingURL: () => null }));
jest.mock('@/services/firebase/app', () => ({ getFirebaseFunctions: jest.fn() }));
