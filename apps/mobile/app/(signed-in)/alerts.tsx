export { AlertsScreen as default } from "@/features/wishlist/AlertsScreen";
