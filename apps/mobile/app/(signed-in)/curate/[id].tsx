export { MendScreen as default } from "@/features/curation/MendScreen";
