const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/native-modules.ts"],
  clearMocks: true,
});

export default {
  projects: [
    onPhone("ios"),
    onPhone("android"),
    { displayName: "Build", testMatch: ["<rootDir>/tests/native-config.test.ts"] },
  ],
  // A file's first test also compiles the app.
  testTimeout: 180_000,
};
