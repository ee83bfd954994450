import { WORKERS } from './test/support/workers.js';

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/components'],
  testMatch: ['**/*.test.tsx'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/components/transform.js', { platform }] },
  // React Native's mocks remember each call, and with it every screen that was drawn.
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/components/setup.ts'],
});

export default {
  projects: ['android', 'ios'].map(projectFor),
  globalSetup: './test/components/start-tour.js',
  globalTeardown: './test/components/stop-tour.js',
  // A second worker for a platform would compile the same files at the same time as the first.
  maxWorkers: Math.min(WORKERS, 2),
  testTimeout: 180_000,
};
