export const TEST_PASSWORD = "bricks-forever";

export const TEST_LOGINS = {
  empty: { email: "empty@studshelf.test", displayName: "Fresh Start", about: "no sets yet" },
  collector: {
    email: "collector@studshelf.test",
    displayName: "Brick Fan",
    about: "a lived-in collection",
  },
  curator: { email: "curator@studshelf.test", displayName: "Catalog Keeper", about: "a curator" },
} as const;
