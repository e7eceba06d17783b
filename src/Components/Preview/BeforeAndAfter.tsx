import dayjs from "dayjs";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { describeError } from "../../Model/errors";
import type { WatchFiles } from "../../Model/Format/archive";
import { encodeText } from "../../Model/Format/text";
import type { PlannedItem } from "../../Model/Operations/OperationPlan";
import { findAddedTapZones } from "../../Model/Preview/findAddedTapZones";
import { replaceDimPreview } from "../../Model/Preview/readPreviewFiles";
import { SHOWCASE_STATE } from "../../Model/Preview/WatchState";
import { usePreviewFiles } from "../../State/usePreviewFiles";
import { AppIcon } from "../AppIcon";
import { useAppTheme } from "../theme";
import { SecondaryText } from "../Typography";
import { WatchPicture } from "../WatchPicture";
import { TapZoneMarks } from "./TapZoneMarks";
import { WatchPreview } from "./WatchPreview";

export type PlannedEdit = NonNullable<PlannedItem["edit"]>;

const ARROW_WIDTH = 28;
const MAX_PICTURE_SIZE = 180;
/** Puts the minute and second hands beside the usual Start and Reset zones. */
const STOPWATCH_START_MS = (14 * 60 + 41) * 1000;

function replaceDefinition(files: WatchFiles, source: string): WatchFiles {
  return { ...files, parts: { ...files.parts, definition: encodeText(source) } };
}

/** Today's date, with the hands where they hide the least. */
function getStartTime(): number {
  const showcaseTime = dayjs(SHOWCASE_STATE.time);
  return dayjs()
    .startOf("day")
    .add(showcaseTime.diff(showcaseTime.startOf("day")))
    .valueOf();
}

function CaptionedPicture({ caption, size, children }: { caption: string; size: number; children: ReactNode }) {
  return (
    <View style={[styles.side, { width: size }]}>
      <View>{children || <WatchPicture uri={null} size={size} />}</View>
      <SecondaryText style={styles.caption}>{caption}</SecondaryText>
    </View>
  );
}

interface BeforeAndAfterProps {
  face: WatchFace;
  edit: PlannedEdit;
  /** The available width in dp. */
  width: number;
}

/** The face without and with a planned edit, in the mode that shows the difference. */
export function BeforeAndAfter({ face, edit, width }: BeforeAndAfterProps): ReactElement {
  const { palette } = useAppTheme();
  const { data: files, error } = usePreviewFiles(face);
  const [startTime] = useState(getStartTime);
  const [beforeCaveat, setBeforeCaveat] = useState<string | null>(null);
  const [afterCaveat, setAfterCaveat] = useState<string | null>(null);

  const changes = edit.requests.map((request) => (request.name === "addWidget" ? request.widget : request.name));
  const isDim = !edit.requests.some((request) => request.name === "addWidget");
  const hasStopwatch = changes.includes("stopwatch");
  const removesDim = changes.includes("removeDim");
  const zones = useMemo(() => findAddedTapZones(edit.before, edit.after), [edit]);
  const beforeFiles = useMemo(() => files && replaceDefinition(files, edit.before), [files, edit]);
  const afterFiles = useMemo(
    () => files && replaceDefinition(removesDim ? replaceDimPreview(files) : files, edit.after),
    [files, edit, removesDim],
  );

  const size = Math.min(Math.floor((width - ARROW_WIDTH) / 2), MAX_PICTURE_SIZE);
  const options = { size, isDim, startTime };
  const caveat = error ? `No preview: ${describeError(error)}` : (afterCaveat ?? beforeCaveat);
  const afterCaption = isDim ? "After, dim" : hasStopwatch && !caveat ? "After, running" : "After";
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <CaptionedPicture caption={isDim ? "Before, dim" : "Before"} size={size}>
          {beforeFiles && (
            <WatchPreview
              {...options}
              files={beforeFiles}
              accessibilityLabel="The watch now"
              onCaveatChange={setBeforeCaveat}
            />
          )}
        </CaptionedPicture>
        <View style={[styles.arrow, { height: size }]}>
          <AppIcon name="arrow-right" size={20} color={palette.text} />
        </View>
        <CaptionedPicture caption={afterCaption} size={size}>
          {afterFiles && (
            <>
              <WatchPreview
                {...options}
                files={afterFiles}
                startStopwatchMs={hasStopwatch ? STOPWATCH_START_MS : 0}
                accessibilityLabel="The watch after the change"
                onCaveatChange={setAfterCaveat}
              />
              <TapZoneMarks zones={zones} size={size} />
            </>
          )}
        </CaptionedPicture>
      </View>
      {caveat && (
        <SecondaryText variant="bodySmall" style={styles.caption}>
          {caveat}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: "row", justifyContent: "center" },
  side: { gap: 4 },
  arrow: { width: ARROW_WIDTH, alignItems: "center", justifyContent: "center" },
  caption: { textAlign: "center" },
});
