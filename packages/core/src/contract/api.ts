import type { z } from "zod";
import { accountContract } from "./account";
import { alertsContract } from "./alerts";
import { authContract, providerContract } from "./auth";
import { catalogContract } from "./catalog";
import { communityContract } from "./community";
import { identifyContract } from "./identify";
import { listsContract } from "./lists";
import { mediaContract } from "./media";
import { rebrickableContract } from "./rebrickable";
import { doneSchema, type Routes } from "./route";
import { curationContract, submissionsContract } from "./submissions";

export const contract = {
  health: {
    method: "get",
    path: "/health",
    summary: "Whether the server can serve",
    access: "anyone",
    reply: doneSchema,
  },
  ...authContract,
  ...providerContract,
  ...accountContract,
  ...catalogContract,
  ...listsContract,
  ...alertsContract,
  ...submissionsContract,
  ...curationContract,
  ...communityContract,
  ...mediaContract,
  ...identifyContract,
  ...rebrickableContract,
} as const satisfies Routes;

export type Contract = typeof contract;
export type RouteName = keyof Contract;

type PartOf<N extends RouteName> = keyof Contract[N] & ("params" | "query" | "body" | "form");

/** What a client sends. */
export type Sent<N extends RouteName> = { [Part in PartOf<N>]: z.input<Contract[N][Part]> };

/** What a handler receives, once checked. */
export type Checked<N extends RouteName> = { [Part in PartOf<N>]: z.output<Contract[N][Part]> };

export type Reply<N extends RouteName> = Contract[N] extends { reply: infer Schema }
  ? z.output<Schema>
  : Response;

/** The API as its callers see it. A call that does not succeed throws a `Failure`. */
export type Api = {
  [N in RouteName]: (...sent: [PartOf<N>] extends [never] ? [] : [Sent<N>]) => Promise<Reply<N>>;
};
