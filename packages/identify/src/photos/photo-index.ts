import { crc32 } from "node:zlib";
import { sumOf } from "../sum";
import type { Sight, Spots } from "./features";
import { decodeSummary } from "./format";
import { movesWith, type Pair } from "./geometry";
import { paletteLikeness } from "./palette";
import { SpotIndex } from "./spot-index";

/** A set whose photo is worth comparing in full with one turn of a picture. */
export interface Lead {
  setId: string;
  turn: number;
}

interface IndexedPhoto {
  setId: string;
  palette: Uint8Array;
  checksum: number;
}

interface Vote extends Pair {
  weight: number;
}

const LEADS_BY_SPOTS = 20;
const LEADS_BY_COLOR = 8;
const MIN_VOTES = 3;
const VOTES_TRIED_AS_ANCHOR = 20;
/** The index knows places only roughly. */
const SLACK_PIXELS = 9;

function best(leads: (Lead & { score: number })[], count: number): Lead[] {
  return leads.sort((a, b) => b.score - a.score).slice(0, count);
}

/** The weight of the most votes that agree on where in the picture the photo's subject lies. */
function agreement(votes: Vote[]): number {
  const support = (anchor: Vote): number =>
    sumOf(votes, (vote) => (movesWith(anchor, vote, SLACK_PIXELS) ? vote.weight : 0));
  const anchors = votes.sort((a, b) => b.weight - a.weight).slice(0, VOTES_TRIED_AS_ANCHOR);
  return Math.max(...anchors.map(support));
}

/** The summaries of all catalog photos. It proposes sets, and proves none. */
export class PhotoIndex {
  private readonly spots = new SpotIndex();
  /** By the number that their spots bear. A removed photo leaves a gap, so its spots go unheard. */
  private readonly photos: (IndexedPhoto | undefined)[] = [];
  private readonly numberOfSet = new Map<string, number>();

  /** Adds or replaces a set's photo, or removes it where `summary` is null. */
  put(setId: string, summary: Uint8Array | null): void {
    const checksum = summary ? crc32(summary) : 0;
    const known = this.numberOfSet.get(setId);
    if (known !== undefined) {
      if (this.photos[known]?.checksum === checksum) return;
      this.photos[known] = undefined;
    }
    const decoded = summary && decodeSummary(summary);
    if (!decoded) return;
    const number = this.photos.push({ setId, checksum, palette: decoded.palette }) - 1;
    this.numberOfSet.set(setId, number);
    this.spots.add(number, decoded);
  }

  leadsFor({ turns, palette }: Sight): Lead[] {
    const likeness = (photo: IndexedPhoto): number => paletteLikeness(photo.palette, palette);
    const bySpots = turns.flatMap((spots, turn) =>
      [...this.collectVotes(spots)]
        .filter(([, votes]) => votes.length >= MIN_VOTES)
        .map(([photo, votes]) => ({
          setId: photo.setId,
          turn,
          score: agreement(votes) * Math.sqrt(likeness(photo)),
        })),
    );
    const byColor = this.photos
      .filter((photo) => photo !== undefined)
      .map((photo) => ({ setId: photo.setId, turn: 0, score: likeness(photo) }));
    return [...best(bySpots, LEADS_BY_SPOTS), ...best(byColor, LEADS_BY_COLOR)];
  }

  private collectVotes({ places, descriptors }: Spots): Map<IndexedPhoto, Vote[]> {
    const votesFor = new Map<IndexedPhoto, Vote[]>();
    for (const [spot, seen] of places.entries()) {
      const neighbors = this.spots.neighbors(descriptors, spot);
      for (const [rank, neighbor] of neighbors.entries()) {
        const photo = this.photos[neighbor.photo];
        if (!photo) continue;
        const votes = votesFor.get(photo) ?? [];
        if (votes.at(-1)?.spot === spot) continue;
        votes.push({ spot, seen, known: neighbor.place, weight: 1 / Math.sqrt(rank + 1) });
        votesFor.set(photo, votes);
      }
    }
    return votesFor;
  }
}
