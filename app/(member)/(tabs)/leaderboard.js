export { Leaderboard as default } from "../../../components/community/Leaderboard";
