export { Browse as default } from "../../../components/acts/Browse";
