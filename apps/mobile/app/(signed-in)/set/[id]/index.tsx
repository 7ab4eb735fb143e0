export { SetDetailScreen as default } from "@/features/owned-set/SetDetailScreen";
