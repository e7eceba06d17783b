import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Page } from "../../Components/Page";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { PAGE_PADDING } from "../../Components/theme";
import { describeError } from "../../Model/errors";
import { readHistory, readUndoDataSize, UNDO_RETENTION_DAYS } from "../../Model/Operations/history";
import { useStoredData } from "../../State/collectionHooks";
import type { ScreenProps } from "../routes";
import { HistoryCard } from "./HistoryCard";
import { UndoDataCard } from "./UndoDataCard";

export function HistoryScreen({ navigation }: ScreenProps<"History">): ReactElement {
  const insets = useSafeAreaInsets();
  const { data, error, refetch } = useStoredData(["history"], async (workspace) => ({
    entries: await readHistory(workspace),
    sizeBytes: await readUndoDataSize(workspace),
  }));
  return (
    <Page title="History">
      {error ? (
        <StateMessage
          icon="alert-circle-outline"
          title="Can't read the history"
          description={describeError(error)}
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      ) : !data ? (
        <LoadingMessage text="Reading the history…" />
      ) : data.entries.length === 0 ? (
        <StateMessage
          icon="history"
          title="No changes yet"
          description={`Every install, edit and delete shows here, and can be undone for ${UNDO_RETENTION_DAYS} days.`}
          action={{ label: "Go to My Watches", onPress: () => navigation.popTo("Home", { tab: "installed" }) }}
        />
      ) : (
        <FlashList
          data={data.entries}
          keyExtractor={(entry) => String(entry.operationId)}
          renderItem={({ item }) => <HistoryCard entry={item} />}
          ListHeaderComponent={<UndoDataCard sizeBytes={data.sizeBytes} />}
          contentContainerStyle={{ padding: PAGE_PADDING, paddingBottom: insets.bottom + 72 }}
        />
      )}
    </Page>
  );
}
