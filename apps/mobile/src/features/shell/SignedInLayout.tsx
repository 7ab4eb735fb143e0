import { Redirect, Stack, usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { CelebrationHost } from "../badges/CelebrationHost";
import { UserContext, useSession } from "../session/session-context";
import { ShelfProvider } from "../shelf/ShelfProvider";
import { SyncProvider } from "../sync/SyncProvider";

/** The pages that links lead to. They mean the same whoever signs in. */
const LINKED = /^\/(catalog|collector)\//;

function ToSignIn(): ReactElement {
  const { destination } = useSession();
  const path = usePathname();
  useEffect(() => {
    if (LINKED.test(path)) destination.current = path;
  }, [destination, path]);
  return <Redirect href="/sign-in" />;
}

export function SignedInLayout(): ReactElement {
  const { session, destination } = useSession();
  useEffect(() => {
    if (session) destination.current = "/";
  }, [session, destination]);
  if (!session) return <ToSignIn />;
  return (
    <UserContext value={session.user}>
      <ShelfProvider key={session.token}>
        <SyncProvider>
          <CelebrationHost>
            <Stack screenOptions={{ headerShown: false }} />
          </CelebrationHost>
        </SyncProvider>
      </ShelfProvider>
    </UserContext>
  );
}
