import type { Stats } from "@studshelf/core";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useOpenSheet } from "@/components/SheetHost";
import { useBrandName } from "../sets/use-brand-name";
import { BrandTable } from "./BrandTable";

const MOST_SHOWN = 5;

/** Opens the table of every brand in a sheet. */
export function useAllBrands({ brands }: Stats): () => void {
  const open = useOpenSheet();
  const brandName = useBrandName();
  return () => void open("All brands", () => <BrandTable brands={brands} brandName={brandName} />);
}

export function TopBrands({ stats }: { stats: Stats }): ReactElement {
  const brandName = useBrandName();
  const showAll = useAllBrands(stats);
  const { brands } = stats;
  return (
    <>
      <BrandTable brands={brands.slice(0, MOST_SHOWN)} brandName={brandName} />
      {brands.length > MOST_SHOWN && (
        <Button look="link" label={`Show all ${brands.length} brands`} onPress={showAll} />
      )}
    </>
  );
}
