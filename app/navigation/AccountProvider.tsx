export { ViewerProvider as AccountProvider } from "@/components/Viewer/ViewerProvider"
