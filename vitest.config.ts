import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/api,packages/*,dev}/tests/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
