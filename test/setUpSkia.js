/** Skia for component tests. */
