import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { readArchive } from "../../src/Model/Format/archive";
import { isSquareFace } from "../../src/Model/Format/layers";
import { encodeText } from "../../src/Model/Format/text";
import { parseArchiveDefinition } from "../../src/Model/Install/InstallCandidate";
import type { PhotoPickResult } from "../../src/Services/PhotoService";
import { StorageError } from "../../src/Services/StorageError";
import { pressButton, renderApp, startTool } from "../support/renderApp";

const PHOTO = { uri: "file:///photo.jpg", width: 4000, height: 3000 };
/** It holds a crop frame of 300 dp, so one dp is ten pixels of the photo. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 348, height: 348 };

async function pickPhoto(result: PhotoPickResult = { status: "picked", photo: PHOTO }) {
  const standIns = await renderApp({ faces: [{ title: "Diver" }], isPremium: true });
  const photos = jest.mocked(standIns.services.photos);
  photos.pickPhoto.mockResolvedValue(result);
  photos.cropToJpeg.mockResolvedValue(encodeText("photo"));
  await startTool("Photo watch");
  await pressButton("Choose photo");
  return { ...standIns, photos };
}

async function openCropStep() {
  const standIns = await pickPhoto();
  fireEvent(await screen.findByLabelText("Photo to crop"), "layout", { nativeEvent: { layout: STAGE_LAYOUT } });
  await screen.findByTestId("crop-stage");
  return standIns;
}

async function enterTitle(title: string): Promise<void> {
  await pressButton("Next");
  fireEvent.changeText(await screen.findByLabelText("Title"), title);
}

async function createWatch(title: string): Promise<void> {
  await enterTitle(title);
  await pressButton("Create");
}

describe("picking", () => {
  it("leads to Purchase without premium", async () => {
    await renderApp({ faces: [{ title: "Diver" }] });
    await startTool("Photo watch");
    expect(await screen.findByRole("button", { name: /^Buy/ })).toBeOnTheScreen();
  });

  it("offers the system settings when the permission is denied", async () => {
    const { services } = await pickPhoto({ status: "permissionDenied" });
    const openSystemSettings = jest.spyOn(services, "openSystemSettings");
    await pressButton("Open settings");
    expect(openSystemSettings).toHaveBeenCalled();
  });

  it("leaves without a question when no photo was picked", async () => {
    await pickPhoto({ status: "cancelled" });
    await pressButton("Back");
    expect(await screen.findByRole("heading", { name: "My Watches" })).toBeOnTheScreen();
  });
});

describe("cropping", () => {
  it("crops the zoomed region to 400 pixels", async () => {
    const { photos } = await openCropStep();
    await pressButton("Zoom in");
    await screen.findByText("125%");
    await pressButton("Next");
    expect(photos.cropToJpeg).toHaveBeenCalledWith(PHOTO, { x: 800, y: 300, size: 2400 }, 400);
  });

  it("zooms with a pinch", async () => {
    await openCropStep();
    const focus = { focalX: 174, focalY: 174 };
    fireGestureHandler(getByGestureTestId("crop-pinch"), [
      { state: State.ACTIVE, scale: 1, ...focus },
      { scale: 2, ...focus },
    ]);
    expect(await screen.findByText("200%")).toBeOnTheScreen();
  });

  it("stays on the crop when the photo cannot be decoded", async () => {
    const { photos } = await openCropStep();
    photos.cropToJpeg.mockRejectedValue(new Error("Cannot decode"));
    await pressButton("Next");
    await screen.findByText("Can't open this photo – try another");
    expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();
  });
});

describe("creating", () => {
  it("shows the new watch in My Watches", async () => {
    await openCropStep();
    await createWatch("Lake");
    await screen.findByRole("heading", { name: "My Watches" });
    expect(await screen.findByText("Lake")).toBeOnTheScreen();
  });

  it("saves an archive with the chosen shape and a preview", async () => {
    const { documents } = await openCropStep();
    fireEvent.press(screen.getByRole("radio", { name: "Square" }));
    await createWatch("Lake");
    await screen.findByText("1 installed");
    const files = await readArchive(await documents.read("SD watches/Lake.watch"));
    expect(isSquareFace(parseArchiveDefinition(files))).toBe(true);
    expect(files.parts.preview?.length).toBeGreaterThan(0);
  });

  it("asks for a title", async () => {
    await openCropStep();
    await createWatch(" ");
    expect(await screen.findByText("Enter a title")).toBeOnTheScreen();
  });

  it("keeps the title when the save fails", async () => {
    const { documents } = await openCropStep();
    jest.spyOn(documents, "write").mockRejectedValue(new StorageError("failed", "SD watches/Lake.watch", "ENOSPC"));
    await createWatch("Lake");
    await screen.findByText("0 installed, 1 skipped (failed)");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lake");
  });
});

describe("leaving", () => {
  it("keeps the title through a step back to the crop", async () => {
    await openCropStep();
    await enterTitle("Lake");
    await pressButton("Back");
    await pressButton("Next");
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Lake");
  });

  it("stays after Keep editing", async () => {
    await openCropStep();
    await pressButton("Back");
    await pressButton("Keep editing");
    await waitFor(() => expect(screen.queryByText("Discard this watch?")).toBeNull());
    expect(screen.getByLabelText("Photo to crop")).toBeOnTheScreen();
  });

  it("returns to My Watches after Discard", async () => {
    await openCropStep();
    await pressButton("Back");
    await pressButton("Discard");
    expect(await screen.findByRole("heading", { name: "My Watches" })).toBeOnTheScreen();
  });
});
