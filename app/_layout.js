export { Crashed as ErrorBoundary, Root as default } from "../components/shell/Root";
