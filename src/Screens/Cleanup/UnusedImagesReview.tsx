import type { ReactElement } from "react";
import type { UnusedImagesPlan } from "../../Model/Cleanup/planUnusedImages";
import { sumBy } from "../../Model/collections";
import { formatSize } from "../../Model/formatText";
import { getExtension, getFileName } from "../../Services/paths";
import type { ConfirmBodyProps } from "../../State/OperationRequest";
import { ImageThumbnail } from "./ImageThumbnail";
import { ReviewList } from "./ReviewList";
import { REVIEW_PICTURE_SIZE, ReviewRow } from "./ReviewRow";

export function UnusedImagesReview({
  plan,
  excludedIds,
  toggleItem,
}: ConfirmBodyProps<UnusedImagesPlan>): ReactElement {
  const images = plan.items.flatMap((item) => plan.imagesByPath.get(item.id) ?? []);
  return (
    <ReviewList
      figure={formatSize(sumBy(images, (image) => (excludedIds.has(image.path) ? 0 : image.sizeBytes)))}
      caption="that no watch uses"
      rows={images}
      getKey={(image) => image.path}
      renderRow={(image) => (
        <ReviewRow
          picture={<ImageThumbnail image={image} size={REVIEW_PICTURE_SIZE} />}
          title={getFileName(image.path)}
          detail={`${getExtension(image.path).slice(1).toUpperCase()} · ${formatSize(image.sizeBytes)}`}
          isIncluded={!excludedIds.has(image.path)}
          onToggle={() => toggleItem(image.path)}
        />
      )}
    />
  );
}
