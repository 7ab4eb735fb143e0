export { NewWishScreen as default } from "@/features/wishlist/NewWishScreen";
