import { LEGO_ID } from "@studshelf/core";
import type { ReactElement } from "react";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { BrandField } from "../sets/BrandField";
import { Step } from "./Step";

interface Props {
  onChoose(brandId: string): void;
  onBack(): void;
}

export function BrandStep({ onChoose, onBack }: Props): ReactElement {
  return (
    <Step title="Import" onBack={onBack}>
      <Blank
        art="pricetag-outline"
        title="Which brand are these sets?"
        text="The file has no brand column, so all its rows get the brand that you choose."
      >
        <BrandField value="" onChange={onChoose} />
        <Button label="They are LEGO" onPress={() => onChoose(LEGO_ID)} />
      </Blank>
    </Step>
  );
}
