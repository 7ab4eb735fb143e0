export { CodeSignInScreen as default } from "@/features/sign-in/CodeSignInScreen";
