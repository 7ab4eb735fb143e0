import { z } from "zod";

export const mediaPathSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{32}\.jpg$/, "Use a path that POST /media returned");

/** Every photo also exists at a size for lists. */
export function thumbnailPath(path: string): string {
  return path.replace(/\.jpg$/, "-thumb.jpg");
}
