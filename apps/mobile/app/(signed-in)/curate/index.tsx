export { CuratorQueueScreen as default } from "@/features/curation/CuratorQueueScreen";
