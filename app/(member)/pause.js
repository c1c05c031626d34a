export { PausePicker as default } from "../../components/streak/PausePicker";
