import { z } from "zod";
import { catalogFactsSchema, catalogSetSchema } from "../catalog-set";
import { mediaPathSchema } from "../media";
import { textSchema } from "../text";
import { doneSchema, listOf, type Routes, uuidParams } from "./route";

const payloadSchema = catalogFactsSchema.partial().meta({ id: "SubmittedFacts" });
const kind = z.enum(["new", "correction"]);
const catalogSetId = textSchema(40);

const submissionSchema = z
  .object({
    id: z.string(),
    kind,
    catalogSetId: z.string().nullable(),
    payload: payloadSchema,
    photoPath: z.string().nullable(),
    status: z.enum(["pending", "approved", "rejected"]),
    reason: z.string().nullable(),
    createdAt: z.string(),
    current: catalogSetSchema.nullable().describe("The set as the catalog has it now"),
  })
  .meta({ id: "Submission" });

export type Submission = z.infer<typeof submissionSchema>;

export const submissionsContract = {
  submissions: {
    method: "get",
    path: "/submissions",
    summary: "One's own submissions, the newest first",
    access: "user",
    reply: listOf(submissionSchema),
  },
  submit: {
    method: "post",
    path: "/submissions",
    summary: "Submit a missing set or a correction",
    access: "user",
    body: z.object({
      id: z.guid().optional().describe("Makes a repeat after a lost reply change nothing"),
      kind,
      catalogSetId: catalogSetId.nullish(),
      payload: payloadSchema,
      photoPath: mediaPathSchema.nullish(),
    }),
    reply: submissionSchema,
    status: 201,
  },
} as const satisfies Routes;

export const curationContract = {
  pendingSubmissions: {
    method: "get",
    path: "/submissions/pending",
    summary: "The submissions that have waited longest",
    access: "curator",
    reply: listOf(submissionSchema),
  },
  approve: {
    method: "post",
    path: "/submissions/:id/approve",
    summary: "Publish a submission, mended by `payload` if given",
    access: "curator",
    params: uuidParams,
    body: z.object({ payload: payloadSchema.optional(), withoutPhoto: z.boolean().optional() }),
    reply: submissionSchema,
  },
  reject: {
    method: "post",
    path: "/submissions/:id/reject",
    summary: "Turn a submission down",
    access: "curator",
    params: uuidParams,
    body: z.object({ reason: textSchema(500).trim().min(1, "Tell the contributor why") }),
    reply: submissionSchema,
  },
  withdraw: {
    method: "post",
    path: "/catalog/:id/withdraw",
    summary: "Take a wrong set or photo out of the catalog; collections keep their entries",
    access: "curator",
    params: z.object({ id: catalogSetId }),
    body: z.object({ what: z.enum(["set", "photo"]) }),
    reply: doneSchema,
  },
} as const satisfies Routes;
