import { SkipError, UserError } from "../errors";
import { writeArchive } from "../Format/archive";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import { buildsImageNames } from "../Format/references";
import { formatCount } from "../formatText";
import type { Workspace } from "../Workspace";
import { readInstalledWatch } from "./readInstalledWatch";
import { assertListingComplete } from "./readResourceUsage";
import { ResourceCatalog } from "./ResourceCatalog";
import type { WatchFace } from "./WatchFace";

/** Images with a plain reference are found by name. Only those whose name a script assembles depend on the listing. */
async function detectHiddenImages(workspace: Workspace): Promise<boolean> {
  if (!workspace.index.getFaces().some((face) => buildsImageNames(face.scriptRefs))) return false;
  try {
    await assertListingComplete(workspace, IMAGES_DIRECTORY);
    return false;
  } catch (error) {
    if (error instanceof UserError) return true;
    throw error;
  }
}

/** Packs installed faces into .watch archives as they are, without decoding them. */
export class FacePacker {
  private constructor(
    private readonly workspace: Workspace,
    readonly catalog: ResourceCatalog,
    /** Whether the catalog may lack images, as with an FTP server that hides dot-files. */
    private readonly mayHideImages: boolean,
  ) {}

  static async load(workspace: Workspace): Promise<FacePacker> {
    return new FacePacker(workspace, await ResourceCatalog.load(workspace), await detectHiddenImages(workspace));
  }

  /** What the archive of `face` lacks, for the user. */
  describeGaps(face: WatchFace, missingNames: string[]): string | undefined {
    if (face.unreadableCause !== null) return "Copied without its images: its file can't be read to find them";
    const [firstName, ...otherNames] = missingNames;
    if (firstName) {
      const others = otherNames.length > 0 ? ` and ${formatCount(otherNames.length, "more file")}` : "";
      return `Incomplete: can't find ${firstName}${others} in the host app folder`;
    }
    const mayLackImages = this.mayHideImages && buildsImageNames(face.scriptRefs);
    return mayLackImages ? "May lack images: the folder listing hides some files" : undefined;
  }

  async packFace(face: WatchFace): Promise<{ archive: Uint8Array; note?: string }> {
    const { missingNames, ...files } = await readInstalledWatch(this.workspace, this.catalog, face);
    const { definition } = files.parts;
    // The resources were chosen by the references in the index, which describe one version of the definition.
    if (definition && face.definitionHash && (await this.workspace.computeSha1(definition)) !== face.definitionHash) {
      throw new SkipError("failed", "The watch has changed in the meantime");
    }
    return { archive: await writeArchive(files), note: this.describeGaps(face, missingNames) };
  }
}
