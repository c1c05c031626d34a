export { Charity as default } from "../../components/community/Charity";
