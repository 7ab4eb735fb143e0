import type { SetIdentity } from "@studshelf/core";

export const catalogPath = ({ brandId, setNumber }: SetIdentity): string =>
  `/catalog/${brandId}/${setNumber}`;
