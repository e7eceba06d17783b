import dayjs from "dayjs";
import JSZip from "jszip";
import { ARCHIVE_EXTENSION, writeArchive } from "../../src/Model/Format/archive";
import { createWatchId, getPartPath, IMAGES_DIRECTORY, WATCH_PART_NAMES } from "../../src/Model/Format/hostLayout";
import { parseTitle } from "../../src/Model/Format/title";
import { encodeArtwork } from "../../src/Rendering/encodeArtwork";
import { loadSkia } from "../node/loadSkia";
import type { SamplePost } from "../standIns/FakePostsApi";
import { BUNDLE_TIME } from "./loadSamples";
import { ARCHIVED_SAMPLES, INSTALLED_SAMPLES, ORPHANED_DIALS, SAMPLE_POSTS } from "./sampleCollection";
import { SampleRenderer } from "./SampleRenderer";

function addFile(zip: JSZip, path: string, content: Uint8Array | string | undefined, ageInDays: number): void {
  const date = dayjs(BUNDLE_TIME).subtract(ageInDays, "day").subtract(20, "minute").toDate();
  if (content) zip.file(path, content, { date, createFolders: false });
}

async function addInstalledFaces(zip: JSZip, renderer: SampleRenderer): Promise<void> {
  for (const [index, sample] of INSTALLED_SAMPLES.entries()) {
    const { parts, resources } = await renderer.renderFace(sample);
    const watchId = createWatchId(INSTALLED_SAMPLES.length - index);
    for (const part of WATCH_PART_NAMES)
      addFile(zip, `host/${getPartPath(watchId, part)}`, parts[part], sample.ageInDays);
    for (const [path, content] of resources) addFile(zip, `host/${path}`, content, sample.ageInDays);
  }
}

function addOrphanedImages(zip: JSZip, renderer: SampleRenderer): void {
  for (const { face, sizeBytes } of ORPHANED_DIALS) {
    const dial = face.layers.flat()[0]?.artwork;
    if (!dial) throw new Error(`The first layer of "${face.title}" has no artwork`);
    const { name, content } = renderer.renderImage({ ...dial, pixelsPerUnit: 1 });
    // A JPEG decoder ignores the zeros after the end marker.
    const paddedContent = new Uint8Array(sizeBytes ?? content.length);
    paddedContent.set(content);
    addFile(zip, `host/${IMAGES_DIRECTORY}/${name}`, paddedContent, 200);
  }
}

async function addArchives(zip: JSZip, renderer: SampleRenderer): Promise<void> {
  for (const [directory, samples] of Object.entries(ARCHIVED_SAMPLES)) {
    for (const sample of samples) {
      const archive = await writeArchive(await renderer.renderFace(sample));
      const stem = parseTitle(sample.face.title).name.toLowerCase().replaceAll(" ", "-");
      const content = sample.isTruncated ? archive.subarray(0, archive.length >> 1) : archive;
      addFile(zip, `${directory}/${stem}${ARCHIVE_EXTENSION}`, content, sample.ageInDays);
    }
  }
}

async function addPosts(zip: JSZip, renderer: SampleRenderer): Promise<void> {
  const posts: SamplePost[] = [];
  for (const { face, daysAgo } of SAMPLE_POSTS) {
    const id = `p${posts.length + 1}`;
    const files = await renderer.renderFace({ face });
    addFile(zip, `posts/${id}.jpg`, files.parts.preview, 0);
    addFile(zip, `posts/${id}${ARCHIVE_EXTENSION}`, await writeArchive(files), 0);
    posts.push({ id, title: face.title, daysAgo });
  }
  addFile(zip, "posts/posts.json", JSON.stringify(posts), 0);
}

/** Draws all sample faces, and returns the zip that loadSamples unpacks. */
export async function buildSampleBundle(): Promise<Uint8Array> {
  const skia = await loadSkia();
  const renderer = new SampleRenderer((artwork) => encodeArtwork(skia, artwork));
  const zip = new JSZip();
  await addInstalledFaces(zip, renderer);
  addOrphanedImages(zip, renderer);
  await addArchives(zip, renderer);
  await addPosts(zip, renderer);
  return zip.generateAsync({ type: "uint8array" });
}
