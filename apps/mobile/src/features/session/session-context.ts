import type { Api, Session, User } from "@studshelf/core";
import { provided } from "@/hooks/provided";

export interface SessionState {
  session: Session | null;
  /** The user whose session the server ended. */
  expired: User | undefined;
  api: Api;
  /** Where a link was leading when sign-in came between. */
  destination: { current: string };
  begin(session: Session): Promise<void>;
  update(user: User): Promise<void>;
  end(): Promise<void>;
}

export const [SessionContext, useSession] = provided<SessionState>("The session");

/** For the screens behind sign-in. */
export const [UserContext, useUser] = provided<User>("The user");

export const useApi = (): Api => useSession().api;
