import { z } from "zod";
import { instantSchema } from "../dates";
import { LIMITS } from "../limits";
import { entryIdSchema } from "../sync/change";
import { type Routes, uploadSchema } from "./route";

const uploadKindSchema = z.enum(["avatar", "submission", "set"]);

export type UploadKind = z.infer<typeof uploadKindSchema>;

export const mediaContract = {
  uploadPhoto: {
    method: "post",
    path: "/media",
    summary: "Store a photo, and attach it to the account, set or submission that `targetId` names",
    access: "user",
    form: z.object({
      file: uploadSchema,
      kind: uploadKindSchema,
      targetId: entryIdSchema.optional(),
      updatedAt: instantSchema.optional().describe("When a set's photo was chosen"),
    }),
    maxBytes: LIMITS.photoBytes,
    patienceMs: 60_000,
    reply: z.object({ path: z.string() }),
    status: 201,
  },
  photo: {
    method: "get",
    path: "/media/:file",
    summary: "A JPEG that the user may see; `-thumb.jpg` is its small copy",
    access: "user",
    params: z.object({ file: z.string().regex(/^[0-9a-f]{32}(-thumb)?\.jpg$/) }),
  },
} as const satisfies Routes;
