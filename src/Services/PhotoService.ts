export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult = { status: "picked"; photo: Photo } | { status: "cancelled" | "permissionDenied" };

/** A square in the photo's pixels. */
export interface CropRegion {
  x: number;
  y: number;
  size: number;
}

export interface PhotoService {
  pickPhoto(): Promise<PhotoPickResult>;
  /** Re-encodes `region` as a JPEG of `outputSize` × `outputSize` pixels without metadata. */
  cropToJpeg(photo: Photo, region: CropRegion, outputSize: number): Promise<Uint8Array>;
}
