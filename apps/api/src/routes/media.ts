import {
  type Checked,
  Failure,
  type mediaContract,
  receiveChanges,
  type User,
} from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import { redraw } from "../media/photos";
import type { Parts } from "../parts";

type Upload = Checked<"uploadPhoto">["form"];

const PHOTO_HEADERS = {
  "Content-Type": "image/jpeg",
  "Cache-Control": "private, max-age=31536000, immutable",
  "X-Content-Type-Options": "nosniff",
  Vary: "Authorization",
};

export function mediaRoutes({ stores, photos, throttle }: Parts): Handlers<typeof mediaContract> {
  const { accounts, lists, submissions, media } = stores;

  async function attach(user: User, photoPath: string, upload: Upload): Promise<void> {
    const { kind, targetId: id, updatedAt = new Date().toISOString() } = upload;
    if (!id) return;
    if (kind === "avatar") {
      await accounts.update(user.id, { avatarPath: photoPath });
    } else if (kind === "submission") {
      const submission = await submissions.byId(id, user.id);
      if (!submission) throw new Failure("not_found", "That submission no longer exists.");
      await submissions.attachPhoto(id, photoPath);
    } else {
      const batch = receiveChanges("owned", [{ id, updatedAt, fields: { photoPath } }]);
      const { results } = await lists.push({
        user,
        list: "owned",
        batch,
        brandIds: new Set(),
        liveOnly: true,
      });
      const refusal = results[0]?.error;
      if (!refusal) return;
      throw new Failure(
        refusal.code === "clock_ahead" ? "clock_ahead" : "not_found",
        refusal.message,
      );
    }
  }

  return {
    async uploadPhoto({ user, form }) {
      await throttle.spend("uploads", user.id);
      const photo = await redraw(new Uint8Array(await form.file.arrayBuffer()));
      const path = await photos.store(photo, { userId: user.id, kind: form.kind });
      await attach(user, path, form);
      return { path };
    },

    async photo({ user, params: { file } }) {
      const path = `/media/${file}`;
      const bytes =
        (await media.maySee(user, path.replace("-thumb", ""))) && (await photos.read(path));
      if (!bytes) throw new Failure("not_found", "There is no such photo.");
      return new Response(bytes, { headers: PHOTO_HEADERS });
    },
  };
}
