import {
  type curationContract,
  DONE,
  Failure,
  SET_NOT_IN_CATALOG,
  type Submission,
} from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

export function curationRoutes({
  stores,
  brands,
  photos,
}: Parts): Handlers<typeof curationContract> {
  const { submissions, catalog } = stores;

  async function submission(id: string): Promise<Submission> {
    const found = await submissions.byId(id);
    if (!found) throw new Failure("not_found", "That submission no longer exists.");
    return found;
  }

  return {
    pendingSubmissions: async () => ({ items: await submissions.pending() }),

    async approve({ user, params: { id }, body }) {
      const { kind, current, photoPath, ...submitted } = await submission(id);
      if (kind === "correction" && !current) throw new Failure("conflict", SET_NOT_IN_CATALOG);
      const payload = { ...submitted.payload, ...body.payload };
      if (payload.brandId) await brands.require(payload.brandId);

      // The catalog gets its own copy, which outlasts the contributor's account.
      const original = photoPath && !body.withoutPhoto ? await photos.read(photoPath) : undefined;
      const photo = original && (await photos.publish(original));
      await submissions.approve({ id, curatorId: user.id, payload, photo });
      return submission(id);
    },

    async reject({ user, params, body }) {
      const { id } = await submission(params.id);
      await submissions.reject(id, user.id, body.reason);
      return submission(id);
    },

    async withdraw({ params, body }) {
      const [set] = await catalog.byIds([params.id]);
      if (!set) throw new Failure("not_found", SET_NOT_IN_CATALOG);
      await catalog.withdraw(set, body.what);
      return DONE;
    },
  };
}
