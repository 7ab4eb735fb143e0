export { PublicProfileScreen as default } from "@/features/community/PublicProfileScreen";
