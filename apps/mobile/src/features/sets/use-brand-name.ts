import type { Brand } from "@studshelf/core";
import { onceFor } from "@studshelf/core";
import { useStored } from "../shelf/shelf-context";

type BrandName = (brandId: string) => string;

const namer = onceFor((brands: readonly Brand[]): BrandName => {
  const names = new Map(brands.map(({ id, name }) => [id, name]));
  return (brandId) => names.get(brandId) ?? brandId;
});

export const useBrandName = (): BrandName => namer(useStored("brands"));
