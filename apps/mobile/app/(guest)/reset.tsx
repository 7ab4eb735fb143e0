export { ResetScreen as default } from "@/features/sign-in/ResetScreen";
