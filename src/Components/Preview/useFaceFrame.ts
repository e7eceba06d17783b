import { Skia, type SkPicture } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { WatchFiles } from "../../Model/Format/archive";
import { getFrameDelay, movesSmoothly } from "../../Model/Preview/frameTiming";
import type { WatchState } from "../../Model/Preview/WatchState";
import { FaceRenderer, type FrameReport } from "../../Rendering/FaceRenderer";
import { CLIP_INTERSECT, runInScope } from "../../Rendering/skiaApi";
import { useServices } from "../../State/storeHooks";
import { getFaceRadius } from "../WatchPicture";

export interface FrameOptions {
  files: WatchFiles;
  /** The width and height in dp. */
  size: number;
  isDim?: boolean;
  /** Shows one frame and stops. */
  isPaused?: boolean;
  /** The time that the face shows at first, in epoch milliseconds. The default is the current time. */
  startTime?: number;
  /** If above 0, the stopwatch runs from this elapsed time. */
  startStopwatchMs?: number;
}

export interface Frame extends FrameReport {
  picture: SkPicture | null;
  isSquare: boolean;
}

const FAILED_FRAME: Frame = { picture: null, isSquare: false, source: "none", issues: ["unsupported"] };

function recordFrame(renderer: FaceRenderer, size: number, state: WatchState): Frame {
  return runInScope((scope) => {
    const { isSquare } = renderer;
    const bounds = Skia.XYWHRect(0, 0, size, size);
    const radius = getFaceRadius(size, isSquare);
    const recorder = scope.add(Skia.PictureRecorder());
    const canvas = recorder.beginRecording(bounds);
    canvas.clipRRect(Skia.RRectXY(bounds, radius, radius), CLIP_INTERSECT, true);
    const report = renderer.draw(canvas, size, state);
    return { ...report, isSquare, picture: recorder.finishRecordingAsPicture() };
  });
}

/** Calls `onFrame` as time passes. Returns the function that stops it. */
function startFrames(options: FrameOptions, defaultFont: Uint8Array, onFrame: (frame: Frame) => void): () => void {
  const { files, size, isDim = false, isPaused, startStopwatchMs = 0 } = options;
  const realStartTime = Date.now();
  let renderer: FaceRenderer | undefined;
  let isSmooth: boolean | undefined;
  const drawFrame = (): void => {
    const elapsedMs = Date.now() - realStartTime;
    const time = (options.startTime ?? realStartTime) + elapsedMs;
    try {
      renderer ??= new FaceRenderer(Skia, files, defaultFont);
      const stopwatchMs = startStopwatchMs > 0 ? startStopwatchMs + elapsedMs : 0;
      onFrame(recordFrame(renderer, size, { time, isDim, stopwatchMs }));
    } catch {
      // A face from anywhere must not take the screen down. The report says that nothing is shown.
      onFrame(FAILED_FRAME);
      return;
    }
    if (isPaused || !renderer.watch) return;
    isSmooth ??= movesSmoothly(renderer.watch);
    timer = setTimeout(drawFrame, getFrameDelay(isSmooth, time, Date.now() - realStartTime - elapsedMs));
  };
  let timer = setTimeout(drawFrame, 0);
  return () => {
    clearTimeout(timer);
    renderer?.dispose();
  };
}

/** The latest frame of a ticking face, or null before the first. */
export function useFaceFrame(options: FrameOptions): Frame | null {
  const { files, size, isDim, isPaused, startTime, startStopwatchMs } = options;
  const { readWidgetFont } = useServices();
  const fontQuery = useQuery({ queryKey: ["widgetFont"], queryFn: () => readWidgetFont(), staleTime: Infinity });
  const defaultFont = fontQuery.data;
  const [frame, setFrame] = useState<Frame | null>(null);
  useEffect(
    () =>
      defaultFont && startFrames({ files, size, isDim, isPaused, startTime, startStopwatchMs }, defaultFont, setFrame),
    [files, size, isDim, isPaused, startTime, startStopwatchMs, defaultFont],
  );

  // The view may redraw a picture until it has the next one, so the last picture is left to the garbage collector.
  const shownFrame = useRef(frame);
  useEffect(() => {
    if (shownFrame.current !== frame) shownFrame.current?.picture?.dispose();
    shownFrame.current = frame;
  }, [frame]);
  return fontQuery.isError ? FAILED_FRAME : frame;
}
