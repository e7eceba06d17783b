import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { WatchThumbnail } from "../../Components/WatchPicture";
import type { ImageCopy } from "../../Model/Cleanup/findImageCopies";
import { findFreedCopies, type MergePlan } from "../../Model/Cleanup/planMergeImages";
import { sumBy } from "../../Model/collections";
import { formatCount, formatSize } from "../../Model/formatText";
import type { ItemLabel } from "../../Model/Operations/OperationPlan";
import { getFileName } from "../../Services/paths";
import { useFace } from "../../State/collectionHooks";
import type { ConfirmBodyProps } from "../../State/OperationRequest";
import { excludeItems } from "../../State/operationStore";
import { ImageThumbnail } from "./ImageThumbnail";
import { ReviewList } from "./ReviewList";
import { REVIEW_PICTURE_SIZE, ReviewRow } from "./ReviewRow";

const INSET_PICTURE_SIZE = 24;

function getTotalSize(copies: ImageCopy[]): string {
  return formatSize(sumBy(copies, (copy) => copy.sizeBytes));
}

interface MergeRowProps {
  item: ItemLabel;
  copies: ImageCopy[];
  isIncluded: boolean;
  onToggle(): void;
}

/** A face with the largest image that it gives up, or a copy that no face uses. */
function MergeRow({ item, copies, ...checkbox }: MergeRowProps): ReactElement | null {
  const face = useFace(item.id);
  const [largestCopy] = [...copies].sort((left, right) => right.sizeBytes - left.sizeBytes);
  if (!largestCopy) return null;
  const picture = face ? (
    <View>
      <WatchThumbnail face={face} size={REVIEW_PICTURE_SIZE} />
      <View style={styles.inset}>
        <ImageThumbnail image={largestCopy} size={INSET_PICTURE_SIZE} />
      </View>
    </View>
  ) : (
    <ImageThumbnail image={largestCopy} size={REVIEW_PICTURE_SIZE} />
  );
  const detail = face
    ? `${formatCount(copies.length, "image")} · ${getTotalSize(copies)}`
    : `Unused copy of ${getFileName(largestCopy.keptPath)}`;
  return <ReviewRow picture={picture} title={item.title} detail={detail} {...checkbox} />;
}

export function MergeReview({ plan, excludedIds, toggleItem }: ConfirmBodyProps<MergePlan>): ReactElement {
  const freedCopies = findFreedCopies(excludeItems(plan, excludedIds));
  return (
    <ReviewList
      figure={getTotalSize(freedCopies)}
      caption={`in ${formatCount(freedCopies.length, "extra copy", "extra copies")}`}
      rows={plan.items}
      getKey={(item) => item.id}
      renderRow={(item) => (
        <MergeRow
          item={item}
          copies={plan.copiesByItemId.get(item.id) ?? []}
          isIncluded={!excludedIds.has(item.id)}
          onToggle={() => toggleItem(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  inset: { position: "absolute", right: -4, bottom: -2 },
});
