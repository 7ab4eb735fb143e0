import { z } from "zod";
import { brandSchema } from "../brand";
import { catalogSetSchema } from "../catalog-set";
import { LIMITS } from "../limits";
import { setNumberSchema } from "../set-number";
import { textSchema } from "../text";
import { listOf, type Routes } from "./route";

export const SHORTEST_SEARCH = 2;

export const searchTextSchema = textSchema(LIMITS.searchLength)
  .trim()
  .min(SHORTEST_SEARCH, `Type at least ${SHORTEST_SEARCH} characters`);

const brand = textSchema(80).describe("A brand's id, name or alias");
const numberQuery = z.object({ brand, number: setNumberSchema });

export const catalogContract = {
  brands: {
    method: "get",
    path: "/brands",
    summary: "Every brand, the featured ones first",
    access: "user",
    reply: listOf(brandSchema),
  },
  searchCatalog: {
    method: "get",
    path: "/catalog/search",
    summary: "Search one brand or all, the best match first",
    access: "user",
    query: z.object({ brand: brand.optional(), q: searchTextSchema }),
    reply: listOf(catalogSetSchema),
  },
  lookUpSet: {
    method: "get",
    path: "/catalog/lookup",
    summary: "One set by brand and number",
    access: "user",
    query: numberQuery,
    reply: catalogSetSchema,
  },
  nearNumbers: {
    method: "get",
    path: "/catalog/near",
    summary: "Sets whose number has the same digits, those of the brand first",
    access: "user",
    query: numberQuery,
    reply: listOf(catalogSetSchema),
  },
} as const satisfies Routes;
