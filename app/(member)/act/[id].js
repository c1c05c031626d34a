export { ActDetail as default } from "../../../components/acts/ActDetail";
