import type { Href } from "expo-router";
import { newVisit } from "@/hooks/use-arrival";
import type { Filters } from "./browse";

/** Collection with just these filters, whatever it showed before. */
export function collectionWith({
  brandId = "",
  status,
}: Pick<Filters, "brandId" | "status"> = {}): Href {
  return { pathname: "/", params: newVisit({ brandId, status: status ?? "" }) };
}
