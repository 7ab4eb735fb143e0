export { BacklogScreen as default } from "@/features/backlog/BacklogScreen";
