/** The one table of what needs premium. It drives the lock badges, the gates and the Purchase screen. */
export const PAID_FEATURES = {
  unusedImages: { title: "Unused images", description: "Free the space of images that no watch uses" },
  duplicates: { title: "Duplicates", description: "Keep the newest copy of each watch" },
  backups: { title: "Backups", description: "Export, import, share and browse your whole collection" },
  photoWatch: { title: "Photo watch", description: "Make a watch face from your own photo" },
  popularPosts: { title: "Popular posts", description: "Discover popular faces and the watch of the day" },
} as const;

export type PaidFeature = keyof typeof PAID_FEATURES;
