import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";
import { useSession } from "../session/session-context";

export function GuestLayout(): ReactElement {
  const { session, destination } = useSession();
  if (session) return <Redirect href={destination.current} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
