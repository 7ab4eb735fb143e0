export { EditWishScreen as default } from "@/features/wishlist/EditWishScreen";
