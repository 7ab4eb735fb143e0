export { NewSetScreen as default } from "@/features/owned-set/NewSetScreen";
