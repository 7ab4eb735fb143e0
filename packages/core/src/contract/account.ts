import { z } from "zod";
import { mediaPathSchema } from "../media";
import { currencySchema } from "../money";
import { textSchema } from "../text";
import { doneSchema, type Routes } from "./route";

export const displayNameSchema = textSchema(30).trim().min(3, "Use at least 3 characters");

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    displayName: z.string(),
    avatarPath: z.string().nullable(),
    currency: z.string(),
    isPublic: z.boolean(),
    showCollection: z.boolean(),
    isCurator: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: "User" });

export type User = z.infer<typeof userSchema>;

export const accountContract = {
  account: {
    method: "get",
    path: "/account",
    summary: "The signed-in user",
    access: "user",
    reply: userSchema,
  },
  updateAccount: {
    method: "patch",
    path: "/account",
    summary: "Change the profile and settings",
    access: "user",
    body: z
      .object({
        displayName: displayNameSchema,
        avatarPath: mediaPathSchema.nullable(),
        currency: currencySchema,
        isPublic: z.boolean(),
        showCollection: z.boolean(),
      })
      .partial(),
    reply: userSchema,
  },
  deleteAccount: {
    method: "delete",
    path: "/account",
    summary: "End all sessions, hide the account, and start its removal",
    access: "user",
    reply: userSchema,
  },
  sendFeedback: {
    method: "post",
    path: "/feedback",
    summary: "Send feedback or an idea",
    access: "user",
    body: z.object({ text: textSchema(2000).trim().min(10, "Write at least 10 characters") }),
    reply: doneSchema,
    status: 201,
  },
} as const satisfies Routes;
