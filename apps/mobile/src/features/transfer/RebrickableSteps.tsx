import type { Sheet } from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { type RebrickableAccount, RebrickableLists } from "./RebrickableLists";
import { RebrickableLogin } from "./RebrickableLogin";

interface Props {
  onRead(sheet: Sheet): void;
  onBack(): void;
}

export function RebrickableSteps({ onRead, onBack }: Props): ReactElement {
  const [account, setAccount] = useState<RebrickableAccount>();
  if (!account) return <RebrickableLogin onFound={setAccount} onBack={onBack} />;
  return (
    <RebrickableLists account={account} onRead={onRead} onBack={() => setAccount(undefined)} />
  );
}
