import { z } from "zod";
import { catalogSetSchema } from "../catalog-set";
import { LIMITS } from "../limits";
import { listOf, type Routes, uploadSchema } from "./route";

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
} as const satisfies Routes;
