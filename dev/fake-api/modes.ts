/** How the fake API answers. `POST /fake/<mode>` switches. */
export const FAKE_MODES = ["normal", "delay", "fail", "401"] as const;

export type FakeMode = (typeof FAKE_MODES)[number];
