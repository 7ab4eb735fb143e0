import { Failure } from "@studshelf/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useOnline } from "@/device/services";
import { messageOf } from "@/format";
import { Blank } from "./Blank";
import { Button } from "./Button";
import { Missing } from "./Gone";
import { LoadingRows } from "./LoadingRows";
import { OfflineNotice } from "./Notice";

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch(): Promise<unknown> };
  /** What to say without a connection. */
  offline: string;
  children(data: Data): ReactNode;
}

/** Shows the server's data, or why it is not here. */
export function Remote<Data>({ query, offline, children }: Props<Data>): ReactNode {
  if (!useOnline()) return <OfflineNotice text={offline} />;
  if (query.error instanceof Failure && query.error.code === "not_found") {
    return <Missing title="Not found" text={query.error.message} />;
  }
  if (query.error) {
    return (
      <Blank art="cloud-offline-outline" title="That didn't load" text={messageOf(query.error)}>
        <Button label="Try again" onPress={query.refetch} />
      </Blank>
    );
  }
  return query.data === undefined ? <LoadingRows /> : children(query.data);
}
