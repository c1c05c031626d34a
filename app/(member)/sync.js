export { SyncDetails as default } from "../../components/home/SyncDetails";
