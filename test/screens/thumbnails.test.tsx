import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "react-native";
import { createArchive } from "../support/faces";
import { openTab, renderApp } from "../support/renderApp";

async function waitForPicture(uriPattern: RegExp): Promise<void> {
  const listUris = () => screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
  await waitFor(() => expect(listUris()).toContainEqual(expect.stringMatching(uriPattern)));
}

test("an installed face without a stored preview gets a thumbnail", async () => {
  await renderApp({ faces: [{ preview: null }] });
  await waitForPicture(/thumbnails\/.*u1\.xml\.jpg$/);
});

test("an archive without a stored preview gets a thumbnail", async () => {
  const archive = await createArchive({ preview: null });
  await renderApp({ prepare: ({ services }) => services.documents.write("SD watches/plain.watch", archive) });
  await openTab("SD Watches");
  await waitForPicture(/^data:image\//);
});
