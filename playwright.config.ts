import { defineConfig, type Project } from '@playwright/test';
import { getLaunchOptions } from './dev/chromium';

const SCENES = {
  testDir: 'e2e/scenes',
  testMatch: '*.scene.ts',
  timeout: 600_000,
  // No state is captured in the middle of an animation.
  use: { contextOptions: { reducedMotion: 'reduce' } },
} satisfies Project;

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.test.ts' },
    { name: 'accessibility', ...SCENES },
    { name: 'screenshots', ...SCENES },
  ],
});
