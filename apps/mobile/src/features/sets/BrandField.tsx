import { type ReactElement, useMemo } from "react";
import { PickerField, type PickerFieldProps } from "@/components/fields/PickerField";
import { useStored } from "../shelf/shelf-context";

type Props = Omit<PickerFieldProps, "options" | "label"> & {
  label?: string;
  /** Offers choosing no brand, under this name. */
  none?: string;
};

export function BrandField({ label = "Brand", none, ...field }: Props): ReactElement {
  const brands = useStored("brands");
  const options = useMemo(() => {
    const all = brands.map(({ id, name, aliases }) => ({
      value: id,
      label: name,
      aliases,
    }));
    return none ? [{ value: "", label: none }, ...all] : all;
  }, [brands, none]);
  return (
    <PickerField
      placeholder="Choose a brand"
      noMatch="No brand has that name. Choose “Other” for any maker that is not listed."
      {...field}
      label={label}
      options={options}
    />
  );
}
