export { AddSetScreen as default } from "@/features/add-set/AddSetScreen";
