export { EditSetScreen as default } from "@/features/owned-set/EditSetScreen";
