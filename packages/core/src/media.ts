import { z } from "zod";

export const mediaPathSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{32}\.jpg$/, "Use a path that POST /media returned");

/** Every photo also exists at a size for lists. */
export function thumbnailPath(path: string): string {
  return path.replace(/\.jpg$/, "-thumb.jpg");
}

/** Whether `photo` is a path on the API, and not a file that is still on a device. */
export function isUploaded(photo: string): boolean {
  return photo.startsWith("/media/");
}
