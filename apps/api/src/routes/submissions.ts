import { randomUUID } from "node:crypto";
import {
  Failure,
  factsAfter,
  proposedFacts,
  SET_NOT_IN_CATALOG,
  setKey,
  type submissionsContract,
} from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import { requireOwnPhoto } from "../media/ownership";
import type { Parts } from "../parts";

export function submissionRoutes({
  stores,
  brands,
  throttle,
}: Parts): Handlers<typeof submissionsContract> {
  const { submissions, catalog, media } = stores;
  return {
    submissions: async ({ user }) => ({ items: await submissions.ofUser(user.id) }),

    async submit({ user, body }) {
      const { id = randomUUID(), kind, photoPath = null } = body;
      await throttle.spend("submissions", user.id);
      if (photoPath) await requireOwnPhoto(media, user.id, photoPath, ["submission", "set"]);

      const [current = null] = kind === "new" ? [] : await catalog.byIds([body.catalogSetId ?? ""]);
      if (kind === "correction" && !current) throw new Failure("not_found", SET_NOT_IN_CATALOG);
      const payload = proposedFacts({ kind, payload: body.payload, current });
      const facts = factsAfter(current, payload);
      await brands.require(facts.brandId);

      const subject = { catalogSetId: current?.id ?? null, setKey: setKey(facts) };
      await submissions.add({ id, userId: user.id, kind, payload, photoPath, ...subject });
      const added = await submissions.byId(id, user.id);
      if (!added) throw new Failure("invalid", "id: Use a fresh UUID");
      return added;
    },
  };
}
