import { type Session, sessionSchema, type User } from "@studshelf/core";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { useServices } from "@/device/services";
import { useOpened } from "@/hooks/use-opened";
import { SessionContext, type SessionState } from "./session-context";

/** Screens show their own offline state and retry, so a query neither pauses nor repeats. */
const QUERY_DEFAULTS = { queries: { retry: false, networkMode: "always" } } as const;

function Provider({
  stored,
  children,
}: {
  stored: Session | null;
  children: ReactNode;
}): ReactElement {
  const { keychain, createApi } = useServices();
  const [{ session, expired }, setState] = useState<{ session: Session | null; expired?: User }>({
    session: stored,
  });
  const current = useRef(stored);
  const destination = useRef("/");
  const token = session?.token;

  const { queries, ...controls } = useMemo(() => {
    // Token and user are stored as one, so that a token never meets another account's queue.
    async function keep(next: Session | null, expired?: User): Promise<void> {
      current.current = next;
      await (next ? keychain.write(JSON.stringify(next)) : keychain.clear());
      if (current.current === next) setState({ session: next, expired });
    }
    // A late reply to an earlier session must not touch this one.
    const isCurrent = (): boolean => current.current?.token === token;

    return {
      queries: new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
      api: createApi({
        token,
        onSignedOut: () => isCurrent() && keep(null, current.current?.user),
      }),
      begin: (next: Session) => keep(next),
      update: async (user: User) => (token && isCurrent() ? keep({ token, user }) : undefined),
      end: () => keep(null),
    };
  }, [keychain, createApi, token]);

  const state: SessionState = { session, expired, destination, ...controls };
  return (
    <SessionContext value={state}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { keychain } = useServices();
  const stored = useOpened(
    useCallback(async () => {
      const text = await keychain.read();
      return text ? sessionSchema.parse(JSON.parse(text)) : null;
    }, [keychain]),
  );
  return stored === undefined ? null : <Provider stored={stored}>{children}</Provider>;
}
