export { SignedInLayout as default } from "@/features/shell/SignedInLayout";

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };
