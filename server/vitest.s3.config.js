import { defineConfig } from 'vitest/config';

// These tests need SeaweedFS's `weed` on PATH, so `npm test` excludes them.
export default defineConfig({
  test: { include: ['test/s3/*.test.js'], testTimeout: 60_000, hookTimeout: 120_000 },
});
