export { CatalogSetScreen as default } from "@/features/catalog/CatalogSetScreen";
