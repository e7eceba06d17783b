import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AccessBanner } from "../../Components/AccessNotice";
import { Notice } from "../../Components/Notice";
import { PageScrollView } from "../../Components/Page";
import { TagPills } from "../../Components/TagPills";
import { SectionTitle } from "../../Components/Typography";
import { resolveResources } from "../../Model/Collection/readInstalledWatch";
import { ResourceCatalog } from "../../Model/Collection/ResourceCatalog";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { describeError } from "../../Model/errors";
import { IMAGES_DIRECTORY } from "../../Model/Format/hostLayout";
import { formatCount } from "../../Model/formatText";
import { getDirectory } from "../../Services/paths";
import { useOverwrittenIds, useStoredData } from "../../State/collectionHooks";
import { useHasHostAccess } from "../../State/storeHooks";
import { OverwrittenNotice } from "../Tools/OverwrittenNotice";
import { DetailPreview } from "./DetailPreview";
import { ImageGrid } from "./ImageGrid";
import { KeyFigures } from "./KeyFigures";
import { WidgetChips } from "./WidgetChips";

const MAX_LISTED_NAMES = 3;

function describeMissingFiles(names: string[]): string {
  const list = names.slice(0, MAX_LISTED_NAMES).join(", ") + (names.length > MAX_LISTED_NAMES ? ", …" : "");
  return `${formatCount(names.length, "file is", "files are")} missing: ${list}`;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

export function WatchDetails({ face }: { face: WatchFace }): ReactElement {
  const hasHostAccess = useHasHostAccess();
  const isOverwritten = useOverwrittenIds()?.includes(face.id);
  const { data, error, refetch } = useStoredData(
    ["resources", face.id, face.imageRefs, face.fontRefs, hasHostAccess],
    async (workspace) => (hasHostAccess ? resolveResources(await ResourceCatalog.load(workspace), face) : null),
  );
  const images = data?.resources.filter(({ path }) => getDirectory(path) === IMAGES_DIRECTORY);
  const isUnreadable = !face.protected && face.unreadableCause !== null;
  return (
    <PageScrollView>
      <AccessBanner />
      {isOverwritten && <OverwrittenNotice watchId={face.id} />}
      <DetailPreview face={face} />
      {face.protected && (
        <Notice icon="lock" text="Protected by its maker. It can't be edited, shared, exported or deleted here." />
      )}
      {isUnreadable && (
        <Notice icon="file-alert-outline" text={`${face.unreadableCause}, so this watch can't be drawn or edited.`} />
      )}
      <KeyFigures face={face} resources={data?.resources} imageCount={images?.length ?? face.imageRefs.length} />
      {!face.protected && !isUnreadable && (
        <Section title="Widgets">
          <WidgetChips face={face} />
        </Section>
      )}
      {face.tags.length > 0 && (
        <Section title="Tags">
          <TagPills tags={face.tags} />
        </Section>
      )}
      {images && images.length > 0 && (
        <Section title="Images used">
          <ImageGrid images={images} />
        </Section>
      )}
      {data && data.missingNames.length > 0 && (
        <Notice icon="image-off-outline" text={describeMissingFiles(data.missingNames)} />
      )}
      {error && (
        <Notice
          icon="alert-circle-outline"
          text={`Can't list its images: ${describeError(error)}`}
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      )}
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingHorizontal: 4 },
});
