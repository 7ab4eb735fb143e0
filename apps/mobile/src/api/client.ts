import {
  type Api,
  contract,
  errorReplySchema,
  FAILURE_STATUS,
  Failure,
  type FailureCode,
  type Route,
} from "@studshelf/core";
import axios, { type AxiosResponse } from "axios";

const PATIENCE_MS = 8000;

interface ClientOptions {
  baseUrl: string;
  token?: string;
  onSignedOut?(): void;
}

interface AnySent {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  form?: Record<string, string | Blob | undefined>;
}

export const unreachable = (): Failure =>
  new Failure("unavailable", "Studshelf can't be reached. Check your connection and try again.");

function formData(fields: NonNullable<AnySent["form"]>): FormData {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) data.append(name, value);
  return data;
}

/** An answer that is not in our words, such as a captive portal's, counts as no answer. */
function failureOf({ data, headers }: AxiosResponse): Failure {
  const error = errorReplySchema.safeParse(data).data?.error;
  if (!error || !Object.hasOwn(FAILURE_STATUS, error.code)) return unreachable();
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  return new Failure(error.code as FailureCode, error.message, { retryAfterSeconds });
}

export function createApiClient({ baseUrl, token, onSignedOut }: ClientOptions): Api {
  const http = axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function call(route: Route, { params, query, body, form }: AnySent = {}): Promise<unknown> {
    const response = await http
      .request({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params?.[name] ?? "")),
        params: query,
        data: form ? formData(form) : body,
        timeout: route.patienceMs ?? PATIENCE_MS,
      })
      .catch(() => Promise.reject(unreachable()));

    const reply = response.status < 300 ? route.reply?.safeParse(response.data) : undefined;
    if (reply?.success) return reply.data;
    const failure = failureOf(response);
    if (failure.code === "signed_out") onSignedOut?.();
    throw failure;
  }

  const calls = Object.entries<Route>(contract).map(([name, route]) => [
    name,
    (sent?: AnySent) => call(route, sent),
  ]);
  return Object.fromEntries(calls) as Api;
}
