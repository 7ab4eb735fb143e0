import { z } from "zod";
import { catalogSetSchema } from "../catalog-set";
import { LIMITS } from "../limits";
import { doneSchema, listOf, type Routes, uploadSchema } from "./route";

/** Below this score the app says "No confident match". */
export const CONFIDENT_SCORE = 0.4;

const candidateSchema = catalogSetSchema
  .extend({ catalogSetId: z.string(), confidence: z.number() })
  .meta({ id: "Candidate" });

export type Candidate = z.infer<typeof candidateSchema>;

export const identifyContract = {
  identify: {
    method: "post",
    path: "/identify",
    summary: "Up to three catalog sets that a photo of at most 1024 px may show",
    access: "user",
    form: z.object({ image: uploadSchema }),
    maxBytes: LIMITS.photoBytes,
    reply: listOf(candidateSchema),
  },
  prepareIdentify: {
    method: "post",
    path: "/identify/prepare",
    summary: "Says that a photo is about to come, so that the server loads what it needs",
    access: "user",
    reply: doneSchema,
  },
} as const satisfies Routes;
