import type { Checked, Contract, Reply, RouteName, Session } from "@studshelf/core";

type Caller<N extends RouteName> = Contract[N]["access"] extends "anyone"
  ? { address: string }
  : Session;

/** A function for each of `Some`'s routes, from its checked request to its reply. */
export type Handlers<Some extends Partial<Contract> = Contract> = {
  [N in keyof Some & RouteName]: (request: Checked<N> & Caller<N>) => Promise<Reply<N>>;
};
