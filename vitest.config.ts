import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/api,packages/*,dev}/tests/**/*.test.ts"],
    setupFiles: "vitest.setup.ts",
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker runs an API with its own connections, and PostgreSQL allows 100 in all.
    maxWorkers: 3,
  },
});
