import { type Fit, fitPhoto } from "../photos/compare";
import type { Sight } from "../photos/features";
import { decodeFeatures } from "../photos/format";
import type { Lead } from "../photos/photo-index";

interface Comparison {
  sight: Sight;
  leads: (Lead & { features: Uint8Array })[];
}

/** It needs nothing that a thread holds, so whichever is free does it. */
export function fit({ sight, leads }: Comparison): Fit[] {
  return leads.flatMap((lead) => {
    const photo = decodeFeatures(lead.features);
    return photo ? [fitPhoto(sight, lead, photo)] : [];
  });
}
