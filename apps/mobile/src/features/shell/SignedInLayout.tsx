import { Redirect, Stack, useNavigation, usePathname } from "expo-router";
import { findFocusedRoute } from "expo-router/react-navigation";
import { type ReactElement, useEffect } from "react";
import { CelebrationHost } from "../badges/CelebrationHost";
import { UserContext, useSession } from "../session/session-context";
import { ShelfProvider } from "../shelf/ShelfProvider";
import { SyncProvider } from "../sync/SyncProvider";

/** The pages that links lead to. They mean the same whoever signs in. */
const LINKED = /^\/?((catalog|collector)\/.+)/;

function ToSignIn(): ReactElement {
  const { destination } = useSession();
  const [shown, state] = [usePathname(), useNavigation().getState()];
  // When a link starts the app on Android, the navigator has it before the pathname does.
  const link = LINKED.exec((state && findFocusedRoute(state)?.path) ?? shown)?.[1];
  useEffect(() => {
    if (link) destination.current = `/${link}`;
  }, [destination, link]);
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
