import { router } from "expo-router";
import { useClient, useClientState } from "../../context/client";
import { useRepairOffer } from "../../hooks/useStreak";
import { useSessionExpired } from "../../hooks/useSync";
import { countOf } from "../../utils/wording";
import { Notice } from "../ui";

const openSync = () => router.navigate("/sync");

function RepairOffer() {
  const offer = useRepairOffer();
  if (!offer) return null;
  const left = offer.daysLeft === 1 ? "Today is the last day for it" : `You have ${offer.daysLeft} days to do it`;
  return (
    <Notice
      icon="repair"
      text={`${offer.dates.length === 1 ? "A repair brings" : `${offer.dates.length} repairs bring`} your streak to ${countOf(offer.streak, "day")}. ${left}.`}
      action={{ label: "Repair", onPress: offer.accept }}
    />
  );
}

export function HomeNotices() {
  const client = useClient();
  const expired = useSessionExpired();
  const setAside = useClientState((state) => state.kept.fileSetAside);
  const rollbacks = useClientState((state) => state.rollbacks.size);
  return (
    <>
      <RepairOffer />
      {expired && (
        <Notice
          icon="offline"
          text="Your acts are safe here. Sign in again to sync them."
          action={{ label: "Sign in", onPress: openSync }}
        />
      )}
      {rollbacks > 0 && (
        <Notice
          icon="alert"
          text={`${countOf(rollbacks, "change")} rolled back.`}
          action={{ label: "See why", onPress: openSync }}
        />
      )}
      {setAside && (
        <Notice
          icon="alert"
          text="What was saved here couldn't be opened, so it was set aside. Your history is back from the server, without any changes that were never sent."
          action={{ label: "OK", onPress: () => client.keep({ fileSetAside: false }) }}
        />
      )}
    </>
  );
}
