export { Streak as default } from "../../../components/streak/Streak";
